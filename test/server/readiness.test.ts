import type { Readiness } from "@musterbell/core/model/readiness"
import { readinessBySchool } from "@musterbell/server/features/readiness/queries"
import { expect, test } from "vitest"
import { apiClient, ok } from "../harness/client"
import { records } from "../harness/records"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()

async function readySchool() {
	const school = await world.school({ classSize: 2 })
	const everyone = [school.admin, school.nurse, ...school.teachers]
	for (const each of everyone)
		await ok(each.patch("/me", { pushToken: `local:${each.id}`, notificationsAllowed: true }))
	const readiness = () => ok<Readiness>(school.districtAdmin.get(`/schools/${school.id}/readiness`))
	const lines = async () => (await readiness()).lines
	return { ...school, everyone, readiness, lines }
}

async function signInAgain({ email, password }: { email: string; password: string }) {
	return apiClient(world.url, (await ok(world.nobody.post("/auth/login", { email, password }))).token)
}

test("a new person is listed until they have signed in, have a device, allow notifications and have a room", async () => {
	const { id, admin, rooms, readiness, lines } = await readySchool()
	const ada = await ok(records(admin, "users").add({ name: "Ada", email: "ada@ready.example" }))
	const line = (gap: string) => ({ gap, count: 1, names: ["Ada"] })
	expect(await readiness()).toEqual({
		staffCount: 5,
		wouldHearCount: 4,
		lines: [line("neverSignedIn"), line("noRoom")],
	})

	await ok(records(admin, "users").edit(ada, { homeRoomId: rooms[0]!.id }))
	await ok(admin.post(`/schools/${id}/invitations`, { userIds: [ada.id] }))
	expect(await lines()).toEqual([line("neverSignedIn")])

	const { token } = await world.mailbox.next(ada.email)
	const phone = apiClient(world.url, (await ok(world.nobody.post("/auth/link", { token }))).token)
	expect(await lines()).toEqual([line("noDevice")])

	await ok(phone.patch("/me", { pushToken: "local:ada", notificationsAllowed: false }))
	expect(await lines()).toEqual([line("notificationsDenied")])

	await ok(phone.patch("/me", { notificationsAllowed: true }))
	expect(await readiness()).toEqual({ staffCount: 5, wouldHearCount: 5, lines: [] })

	await ok(phone.post("/auth/logout"))
	expect(await lines()).toEqual([line("noDevice")])
})

test("a desk that refuses notifications is not held against someone whose phone allows them", async () => {
	const { teacher, lines } = await readySchool()

	const desk = await signInAgain(teacher)
	await ok(desk.patch("/me", { pushToken: "local:desk", notificationsAllowed: false }))

	expect(await lines()).toEqual([])
})

test("a substitute who has ended is not counted, not even as the nurse", async () => {
	const { admin, nurse, teacher, readiness, lines } = await readySchool()

	await ok(records(admin, "users").edit(nurse, { endDate: "2020-01-01", homeRoomId: null }))
	expect(await readiness()).toMatchObject({ staffCount: 3, wouldHearCount: 3, lines: [{ gap: "noNurse" }] })

	await ok(records(admin, "users").edit(teacher, { role: "nurse" }))
	expect(await lines()).toEqual([])
})

test("schools that are read together each get their own lines, and no student is named", async () => {
	const [alder, birch, cedar] = await Promise.all([readySchool(), readySchool(), readySchool()])
	await ok(records(alder.admin, "classes").remove(alder.classes[0]!))
	for (const number of [10, 9, 8, 7, 6, 5]) await ok(records(birch.admin, "rooms").add({ name: `Lab ${number}` }))

	const bySchool = await readinessBySchool(world.db, [alder.id, birch.id, cedar.id], world.clock.now().toISOString())

	expect([alder, birch, cedar].map(({ id }) => bySchool.get(id)?.lines)).toEqual([
		[{ gap: "studentsInNoClass", count: 2, names: [] }],
		[{ gap: "roomsNotDrawn", count: 6, names: ["Lab 5", "Lab 6", "Lab 7", "Lab 8", "Lab 9"] }],
		[],
	])
})

test("whoever has not opened the app for a week is not seen lately, until they open it", async () => {
	const { everyone, teacher, lines } = await readySchool()

	world.clock.advance(7 * 24 * 60 * 60_000 - 60_000)
	expect(await lines()).toEqual([])
	world.clock.advance(60_000)
	await Promise.all(everyone.filter((each) => each !== teacher).map(signInAgain))
	expect(await lines()).toEqual([{ gap: "notSeenLately", count: 1, names: ["Lee Tran"] }])

	await teacher.connect()
	await expect.poll(lines, { timeout: 10_000 }).toEqual([])
})
