import { afterEach, expect, test } from "vitest"
import { apiClient, ok } from "../harness/client"
import { runOperator } from "../harness/operator"
import { suiteWorld } from "../harness/suiteWorld"
import { throwawayDatabase } from "../harness/throwawayDatabase"

const world = await suiteWorld()
const { mailbox } = world
const settings = {
	DATABASE_URL: world.databaseUrl,
	SMTP_URL: mailbox.url,
	MAIL_FROM: "alerts@district.example",
	PUBLIC_URL: world.url,
}

const operator = (command: string, options?: Record<string, string>) => runOperator(settings, command, options)
const addSchool = (district: string, school: string, email: string) =>
	operator("add-school", { district, school, "admin-name": "Morgan Hale", "admin-email": email })

async function follow(token: string) {
	const signedIn = await ok(world.nobody.post("/auth/link", { token }))
	return { user: signedIn.user, ...apiClient(world.url, signedIn.token) }
}

const acceptInvitation = async (email: string) => follow((await mailbox.next(email)).token)

afterEach(() => void (mailbox.faults.isDown = false))

test("schools share a district in any letter case, start empty, and their people get in by mail", async () => {
	await addSchool("Fernhill", "Alder Creek", "Morgan@Alder.example")
	await addSchool("FERNHILL", "Birch Hill", "morgan@birch.example")
	await operator("add-district-admin", { district: "fernhill", name: "Robin Achebe", email: "robin@fernhill.example" })

	const morgan = await acceptInvitation("morgan@alder.example")
	const robin = await acceptInvitation("robin@fernhill.example")

	expect(morgan.user).toMatchObject({ role: "schoolAdmin", districtName: "Fernhill", hasPassword: false })
	expect(await ok(morgan.get(`/schools/${morgan.user.schoolId}/directory`))).toMatchObject({
		floors: [],
		rooms: [],
		classes: [],
		students: [],
	})
	expect((await operator("list")).stdout).toContain(
		[
			"Fernhill",
			"  District administrator: Robin Achebe <robin@fernhill.example>",
			"  Alder Creek (subscription on)",
			"    Administrator: Morgan Hale <morgan@alder.example>",
			"  Birch Hill (subscription on)",
			"    Administrator: Morgan Hale <morgan@birch.example> (never signed in)",
		].join("\n"),
	)

	expect((await operator("remove-district-admin", { email: "morgan@alder.example" })).code).toBe(1)
	await operator("remove-district-admin", { email: "robin@fernhill.example" })
	expect([(await morgan.get("/me")).status, (await robin.get("/me")).status]).toEqual([200, 401])
})

test("a subscription that is off blocks sign-in until it is on again", async () => {
	const { admin, name } = await world.school()
	const names = { district: (await ok(admin.get("/me"))).districtName, school: name }
	const signIn = () => world.nobody.post("/auth/login", { email: admin.email, password: admin.password })

	await operator("subscription off", names)
	expect((await signIn()).status).toBe(403)
	await operator("subscription on", names)
	expect((await signIn()).status).toBe(200)
})

test("with the mail server down, the operator is given the link, and can mail a new one later", async () => {
	mailbox.faults.isDown = true
	const { code, stdout, stderr } = await addSchool("Lakeside", "Cedar", "morgan@cedar.example")

	expect([code, stderr]).toEqual([0, expect.stringContaining("could not be sent")])
	expect((await follow(stdout.split("#token=")[1]!.trim())).user.role).toBe("schoolAdmin")

	await operator("add-school-admin", { district: "Lakeside", school: "Cedar", name: "Kim", email: "kim@cedar.example" })
	mailbox.faults.isDown = false
	expect((await operator("invite", { email: "kim@cedar.example" })).stdout).not.toContain("#token=")
	expect((await acceptInvitation("kim@cedar.example")).user.role).toBe("schoolAdmin")
})

test("a mistake is named, and leaves nothing behind", async () => {
	await addSchool("Hillcrest", "Dogwood", "morgan@dogwood.example")
	const before = await operator("list")

	const failures = await Promise.all([
		addSchool("Hillcrest", "dogwood", "other@dogwood.example"),
		addSchool("New district", "Elm", "MORGAN@dogwood.example"),
		addSchool("Hillcrest", "Elm", "not an address"),
		operator("add-district-admin", { district: "Hilcrest", name: "Robin", email: "robin@hillcrest.example" }),
	])

	const causes = ["already has a school", "already has an account", "--admin-email", 'no district named "Hilcrest"']
	expect(failures).toEqual(causes.map((cause) => ({ code: 1, stdout: "", stderr: expect.stringContaining(cause) })))
	expect(await operator("list")).toEqual(before)
})

test("help needs no settings, and a command works before the server has ever started", async ({ onTestFinished }) => {
	const { url, drop } = await throwawayDatabase()
	onTestFinished(drop)

	const [help, unset, readOnly, fresh] = await Promise.all([
		runOperator({ DATABASE_URL: "" }, "--help"),
		runOperator({ DATABASE_URL: "" }, "list"),
		runOperator({ ...settings, PGOPTIONS: "-c default_transaction_read_only=on" }, "list"),
		runOperator({ ...settings, DATABASE_URL: url }, "list"),
	])

	expect(help).toMatchObject({ code: 0, stdout: expect.stringContaining("add-school") })
	expect(unset).toMatchObject({ code: 1, stderr: expect.stringContaining("DATABASE_URL needs") })
	expect(readOnly).toMatchObject({ code: 1, stderr: expect.stringMatching(/DATABASE_URL: .* read-only/) })
	expect(fresh).toMatchObject({ code: 0, stdout: expect.stringContaining("no schools yet") })
})
