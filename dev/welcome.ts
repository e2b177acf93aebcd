import type { Addresses } from "./addresses"
import { districtAdminName, districtName, emailOf, samplePassword, sampleSchools } from "./sample/district"

const login = (role: string, name: string): string => `  ${role.padEnd(15)}${emailOf(name)}`

/** What `npm run dev` prints once the app is ready. */
export function welcome({ port, publicUrl }: Addresses, lan: boolean): string {
	const logins = sampleSchools.flatMap(({ name, admin, nurse, teachers }) => [
		name,
		login("administrator", admin),
		login("nurse", nurse),
		...teachers.map((teacher) => login("teacher", teacher)),
	])
	const onPhone = lan
		? `On a phone on this wifi, open that address in its browser, or ${publicUrl.replace("http", "exp")} in Expo Go.`
		: "To try it on a phone: npm run dev -- --lan"

	return [
		"",
		`Musterbell is running at ${publicUrl}`,
		onPhone,
		"",
		`Everyone's password is ${samplePassword}`,
		...logins,
		districtName,
		login("district", districtAdminName),
		"",
		`To be two people, open http://127.0.0.1:${port} and http://localhost:${port} side by side:`,
		"each address keeps its own sign-in. A private window gives you two more.",
		"E-mail is printed here. Ctrl-C stops everything.",
	].join("\n")
}
