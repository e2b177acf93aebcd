/** Tests run the built server, operator command and import reader, so each run builds them first. It takes a second. */
export default async function buildServer() {
	await import("../../server/build")
}
