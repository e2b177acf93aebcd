import { wallClock } from "@musterbell/core/rules/schoolTime"
import { expect, test } from "vitest"
import { ok } from "../harness/client"
import type { Person } from "../harness/person"
import { records } from "../harness/records"
import { suiteWorld } from "../harness/suiteWorld"
import { until } from "../harness/until"

const world = await suiteWorld()

const staff = (admin: Person) => records(admin, "users")
const signIn = (email: string, password: string) => world.nobody.post("/auth/login", { email, password })
const details = {
	name: "Alder Creek",
	officePhone: "+1 (555) 010-0100",
	emergencyNumber: "112",
	timeZone: "Asia/Tokyo",
}

test("the last administrator cannot be removed, demoted or given an end date", async () => {
	const { admin, teacher } = await world.school()
	await ok(staff(admin).edit(teacher, { role: "schoolAdmin", endDate: "2099-01-01" }))

	for (const attempt of [
		staff(admin).remove(admin),
		staff(admin).edit(admin, { role: "staff" }),
		staff(teacher).edit(admin, { endDate: "2099-01-01" }),
	]) {
		expect(await attempt).toMatchObject({ status: 409, body: { error: { code: "lastAdministrator" } } })
	}

	expect(await staff(admin).find(admin)).toMatchObject({ role: "schoolAdmin", endDate: null })
	await ok(staff(admin).edit(teacher, { endDate: null }))
	expect((await staff(admin).remove(admin)).status).toBe(204)
})

test("of two administrators who remove each other at once, one stays", async () => {
	for (let round = 0; round < 6; round += 1) {
		const { admin, teacher, nurse } = await world.school({ classSize: 0 })
		await ok(staff(admin).edit(teacher, { role: "schoolAdmin" }))
		// With a third, the rule about the last one does not decide it.
		if (round % 2) await ok(staff(admin).edit(nurse, { role: "schoolAdmin" }))

		await Promise.all([staff(admin).remove(teacher), staff(teacher).remove(admin)])

		const answers = await Promise.all([admin.get("/me"), teacher.get("/me")])
		expect(answers.map(({ status }) => status).sort()).toEqual([200, 401])
	}
})

test("a demoted administrator's open socket hears no more of the office's news", async () => {
	const { admin, teacher, colleague } = await world.school()
	await ok(staff(admin).edit(teacher, { role: "schoolAdmin" }))
	const alert = await colleague.send("hold")
	const [demoted, office] = await Promise.all([teacher.connect(), admin.connect()])

	await ok(staff(admin).edit(teacher, { role: "staff" }))
	await colleague.reply(alert, "injured")

	await office.next("help:opened")
	await until("the socket to close", () => demoted.socket.disconnected)
	expect(demoted.heard("help:opened")).toEqual([])
})

test("someone removed hears nothing more, cannot sign in, and frees their address", async () => {
	const { admin, teacher } = await world.school()
	const device = await teacher.connect()

	await ok(staff(admin).remove(teacher))
	await admin.send("hold")

	await until("the socket to close", () => device.socket.disconnected)
	expect(device.heard("alert:started")).toEqual([])
	expect((await teacher.get("/me")).status).toBe(401)
	expect((await signIn(teacher.email, teacher.password)).status).toBe(404)
	await ok(staff(admin).add({ name: "Successor", email: teacher.email }))
	expect((await signIn(teacher.email, teacher.password)).status).toBe(401)
})

test("an address in use is refused in any letter case, at any school", async () => {
	const [{ admin, teacher, nurse }, other] = await Promise.all([world.school(), world.school()])

	for (const email of [nurse.email.toUpperCase(), ` ${other.teacher.email} `, other.districtAdmin.email]) {
		for (const attempt of [staff(admin).add({ name: "Twin", email }), staff(admin).edit(teacher, { email })]) {
			expect(await attempt).toMatchObject({ status: 409, body: { error: { fields: { email: expect.any(String) } } } })
		}
	}
})

test("a school cannot make a district administrator", async () => {
	const { admin, teacher } = await world.school()

	expect((await staff(admin).edit(teacher, { role: "districtAdmin" })).body.error.fields).toHaveProperty("role")
})

test("a corrected address shuts out whoever had the old one, but not an administrator who corrects their own", async () => {
	const { admin, teacher } = await world.school()

	const corrected = await ok(staff(admin).edit(teacher, { email: "lee@corrected.example" }))
	await ok(staff(admin).edit(admin, { email: "morgan@corrected.example" }))

	expect(corrected.lastSeenAt).toBeNull()
	expect((await teacher.get("/me")).status).toBe(401)
	expect((await signIn("lee@corrected.example", teacher.password)).status).toBe(401)
	expect((await admin.get("/me")).status).toBe(200)
	expect((await signIn("morgan@corrected.example", admin.password)).status).toBe(200)
})

test("no password hash and no push token leaves the server with a list or an edit", async () => {
	const { admin, teacher } = await world.school()
	await ok(teacher.patch("/me", { pushToken: "a-private-token" }))

	const answers = [await staff(admin).find(teacher), await ok(staff(admin).edit(teacher, { name: "Lee" }))]

	expect(answers).toMatchObject(Array(2).fill({ hearingGap: null, pushToken: "hidden" }))
	expect(JSON.stringify(answers.map(({ pushToken, ...rest }) => rest))).not.toMatch(/argon2|password|token/i)
})

test("school details need numbers that can be dialled and a real time zone", async () => {
	const { admin, teacher, id, districtId } = await world.school()
	await world.school({ districtId, name: "Birch Hill" })
	const save = (change: object) => admin.put(`/schools/${id}/details`, { ...details, ...change })

	for (const change of [
		{ officePhone: "555-0100 ext. 2" },
		{ emergencyNumber: "" },
		{ timeZone: "Mars/Olympus" },
		{ timeZone: "+02:00" },
		{ timeZone: undefined },
		{ name: "birch hill" },
	]) {
		expect(Object.keys((await save(change)).body.error.fields)).toEqual(Object.keys(change))
	}
	await ok(save({}))
	expect(await ok(teacher.get(`/schools/${id}/directory`))).toMatchObject({ version: 2, school: details })
})

test("a substitute's account works through their last day by the school's clock, even after its zone is corrected", async () => {
	const { admin, teacher, id } = await world.school()
	const endDate = wallClock(world.clock.now(), "Asia/Tokyo").add(2, "day").format("YYYY-MM-DD")
	await ok(teacher.patch("/me", { pushToken: "local:substitute" }))
	await ok(staff(admin).edit(teacher, { endDate }))
	await ok(admin.put(`/schools/${id}/details`, details))

	world.clock.advance(Date.parse(`${endDate}T23:59:00+09:00`) - world.clock.now().getTime())
	expect((await teacher.get("/me")).status).toBe(200)
	world.clock.advance(60_000)
	expect((await teacher.get("/me")).status).toBe(401)
	expect(await staff(admin).find(teacher)).toMatchObject({ endDate, hasEnded: true })

	expect(await ok(staff(admin).edit(teacher, { endDate: null }))).toMatchObject({
		hasEnded: false,
		hearingGap: "noDevice",
	})
	expect((await signIn(teacher.email, teacher.password)).status).toBe(200)
})
