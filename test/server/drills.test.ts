import type { Drill } from "@musterbell/core/model/drill"
import { reminderNotice, reminderTime } from "@musterbell/core/rules/drillReminder"
import { expect, test } from "vitest"
import { ok } from "../harness/client"
import { suiteWorld } from "../harness/suiteWorld"
import { allSent, givePhones } from "../harness/timedWork"

const world = await suiteWorld()

const inMinutes = (minutes: number) => new Date(world.clock.now().getTime() + minutes * 60_000).toISOString()

async function schoolWithDrill(minutesAhead = 20) {
	const school = await world.school()
	await givePhones(school.teacher)
	const list = `/schools/${school.id}/drills`
	const drill = await ok<Drill>(school.admin.post(list, { type: "evacuate", scheduledAt: inMinutes(minutesAhead) }))

	async function remindersAfter(minutes: number) {
		world.clock.advance(minutes * 60_000)
		await allSent(world)
		const own = world.pushes.filter(({ userId }) => userId === school.teacher.id).map(({ notice }) => notice)
		return own.filter(({ kind }) => kind === "drillReminder")
	}
	return { ...school, list, path: `${list}/${drill.id}`, drill, remindersAfter }
}

test("all staff see the drills, earliest first, and hear of each change", async () => {
	const { teacher, admin, list, path, drill } = await schoolWithDrill(60)
	expect(drill).toMatchObject({ reminderMinutes: 15, createdBy: admin.id, alertId: null })
	const device = await teacher.connect()

	const sooner = await ok(admin.post(list, { type: "hold", scheduledAt: inMinutes(30), reminderMinutes: 5 }))
	const edited = await ok(admin.patch(path, { reminderMinutes: 1440 }))
	expect(await ok(teacher.get(list))).toEqual([sooner, edited])
	expect(await ok(admin.patch(path, { type: "secure" }))).toMatchObject({ type: "secure", reminderMinutes: 1440 })

	await ok(admin.delete(path))
	expect(await ok(teacher.get(list))).toEqual([sooner])
	expect((await admin.patch(path, { type: "hold" })).status).toBe(404)
	await expect.poll(() => device.heard("drill:changed")).toHaveLength(4)
})

test("a drill saved again after a lost answer is one drill, as it was last sent", async () => {
	const { admin, list, drill } = await schoolWithDrill()
	const body = { draftId: crypto.randomUUID(), type: "hold", scheduledAt: inMinutes(60) }
	const [first, second] = await Promise.all([ok(admin.post(list, body)), ok(admin.post(list, body))])
	expect(second).toEqual(first)
	const changed = await ok(admin.post(list, { ...body, type: "secure" }))
	expect(changed).toMatchObject({ id: first.id, type: "secure" })

	const other = await world.school()
	expect((await other.admin.post(`/schools/${other.id}/drills`, body)).status).toBe(404)
	expect(await ok(admin.get(list))).toEqual([drill, changed])
})

test("only the school's own office changes its drills", async () => {
	const { teacher, districtAdmin, list, path, drill } = await schoolWithDrill()
	for (const reader of [teacher, districtAdmin]) {
		const answers = await Promise.all([reader.post(list, drill), reader.patch(path, drill), reader.delete(path)])
		expect(answers.map(({ status }) => status)).toEqual([403, 403, 403])
	}
	const other = await world.school()
	const throughOwnSchool = `/schools/${other.id}/drills/${drill.id}`
	const answers = await Promise.all([other.admin.patch(throughOwnSchool, {}), other.admin.delete(throughOwnSchool)])
	expect(answers.map(({ status }) => status)).toEqual([404, 404])
})

test("a lead time out of range, or a time that is past or has no zone, is refused by its field", async () => {
	const { admin, list, path, drill } = await schoolWithDrill()
	const faults = {
		reminderMinutes: [4, 1441, 7.5, "15", null],
		scheduledAt: [inMinutes(-1), inMinutes(60).slice(0, -1), "2999-02-30T10:00:00Z", "9999-12-31T23:59:59-12:00", ""],
		type: ["fire", null],
	}
	for (const [field, values] of Object.entries(faults)) {
		for (const body of values.map((value) => ({ ...drill, [field]: value }))) {
			for (const answer of [await admin.post(list, body), await admin.patch(path, body)]) {
				expect([answer.status, Object.keys(answer.body.error.fields)]).toEqual([400, [field]])
			}
		}
	}
	expect(await ok(admin.get(list))).toEqual([drill])
})

test("the server reminds at the moment, and under the key, that the device does, once", async () => {
	const { drill, timeZone, remindersAfter } = await schoolWithDrill()
	const minutesLeft = () => (reminderTime(drill).getTime() - world.clock.now().getTime()) / 60_000
	expect(await remindersAfter(minutesLeft() - 0.1)).toEqual([])
	expect(await remindersAfter(minutesLeft())).toEqual([reminderNotice(drill, timeZone)])
	expect(await remindersAfter(5)).toHaveLength(1)
})

test("a drill never starts by itself", async () => {
	const { admin, remindersAfter } = await schoolWithDrill()
	expect(await remindersAfter(21)).toEqual([])
	expect(await admin.live()).toMatchObject({ seq: 0, alert: null })
})

test("if the moment has passed and the drill has not, the reminder goes now", async () => {
	const { remindersAfter } = await schoolWithDrill(3)
	expect(await remindersAfter(0)).toHaveLength(1)
})

test("an edit moves the reminder, and saving a drill as it was reminds nobody again", async () => {
	const { admin, path, remindersAfter } = await schoolWithDrill()
	const moved = await ok(admin.patch(path, { scheduledAt: inMinutes(40) }))
	expect(await remindersAfter(24)).toEqual([])
	expect(await remindersAfter(1)).toHaveLength(1)

	await ok(admin.patch(path, moved))
	expect(await remindersAfter(1)).toHaveLength(1)
	await ok(admin.patch(path, { scheduledAt: inMinutes(30) }))
	expect(await remindersAfter(15)).toHaveLength(2)
})

test("a delete cancels the reminder", async () => {
	const { admin, path, remindersAfter } = await schoolWithDrill()
	await ok(admin.delete(path))
	expect(await remindersAfter(6)).toEqual([])
})

test("no reminder goes during a real alert: it waits for the end", async () => {
	const { admin, remindersAfter } = await schoolWithDrill()
	const alert = await admin.send("codeYellow")
	expect(await remindersAfter(6)).toEqual([])
	await admin.end(alert)
	expect(await remindersAfter(0)).toHaveLength(1)
})

test("a changed drill stays a drill, links to the alert that ran it, and then needs no reminder", async () => {
	const { admin, list, path, drill, remindersAfter } = await schoolWithDrill()
	await ok(admin.patch(path, { type: "lockdown", isDrill: false }))
	expect((await admin.trySend("lockdown", { drillId: drill.id })).status).toBe(400)

	const alert = await admin.send("lockdown", { isDrill: true, drillId: drill.id })
	expect(alert).toMatchObject({ isDrill: true, drillId: drill.id })
	expect(await ok(admin.get(list))).toMatchObject([
		{ alertId: alert.id, incidentId: alert.incidentId, startedAt: alert.startedAt },
	])
	expect((await admin.patch(path, { type: "hold" })).status).toBe(409)
	expect(await remindersAfter(6)).toEqual([])
})
