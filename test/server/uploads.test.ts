import { once } from "node:events"
import { request, type IncomingMessage } from "node:http"
import { expect, test } from "vitest"
import { suiteWorld } from "../harness/suiteWorld"
import { formWith } from "../harness/uploads"

const world = await suiteWorld()
const { id, floor, admin } = await world.school()
const planPath = `/schools/${id}/floors/${floor.id}/plan`

/** An upload that does not say how long it is, and has not ended. */
function startUpload(method: string, path: string, field: string) {
	const headers = { authorization: `Bearer ${admin.token}`, "content-type": "multipart/form-data; boundary=b" }
	const upload = request(world.url + path, { method, headers }).on("error", () => {})
	upload.write(`--b\r\nContent-Disposition: form-data; name="${field}"; filename="a"\r\n\r\n`)
	return upload
}

test("an upload of unstated length is stopped at the limit", async () => {
	const upload = startUpload("PUT", planPath, "plan")
	upload.write(Buffer.alloc(41 * 2 ** 20))
	upload.end("\r\n--b--")
	const [response] = (await once(upload, "response")) as [IncomingMessage]
	expect(response.resume().statusCode).toBe(413)
})

test("uploads together cannot fill the server's memory, and one that is dropped gives its share back", async () => {
	const tryAnother = async () => (await admin.put(planPath, formWith("plan", { "a.png": "" }))).status
	const uploads = Array.from({ length: 5 }, () => startUpload("POST", `/schools/${id}/imports`, "files"))
	const [refused] = await Promise.race(uploads.map((upload) => once(upload, "response")))
	expect(refused.statusCode).toBe(429)
	for (const upload of uploads) upload.destroy()
	await expect.poll(tryAnother).toBe(400)
})
