import { randomUUID } from "node:crypto"
import { mostMarks } from "@musterbell/core/contract/attendance"
import { applyEvent } from "@musterbell/core/live/applyEvent"
import { incidentLog } from "@musterbell/server/db/schema/incidentLog"
import { marks } from "@musterbell/server/db/schema/responses"
import { students } from "@musterbell/server/db/schema/roster"
import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()

async function schoolInLockdown(shape = {}) {
	const school = await world.school(shape)
	const alert = await school.admin.send("lockdown")
	const entryOf = async (student: { id: string }) =>
		(await school.admin.live()).attendance.find((entry) => entry.studentId === student.id)!
	const path = `/alerts/${alert.id}/attendance`
	return { ...school, alert, path, entryOf, maya: school.students[0]!, ben: school.students[1]! }
}

const markOf = (student: { id: string }, status: string, more = {}) => ({
	id: randomUUID(),
	studentId: student.id,
	status,
	...more,
})

test("a sheet reaches the office with names, room and class, and is logged once", async () => {
	const { teacher, admin, alert, path, maya, ben, classes } = await schoolInLockdown()
	const office = await admin.connect()
	const classId = classes[0]!.id

	await teacher.post(path, {
		classId,
		marks: [markOf(maya, "missing"), markOf(ben, "elsewhere", { location: " Gym " })],
	})

	expect((await office.next("attendance:marked")).entries).toMatchObject([
		{ studentName: "Maya Ortiz", status: "missing", classId, roomName: "Room 101", markedBy: teacher.id, late: false },
		{ studentName: "Ben Adler", status: "elsewhere", location: "Gym", syncState: "sent" },
	])
	expect(await world.db.select().from(incidentLog).where(eq(incidentLog.actorId, teacher.id))).toMatchObject([
		{
			alertId: alert.id,
			event: { className: "Science 1", counts: { missing: 1, elsewhere: 1, present: 0, absent: 0 }, found: 0 },
		},
	])
})

test("a plain present stands beside a missing mark, and only a mark that names it lifts it", async () => {
	const { teacher, colleague, alert, maya, entryOf } = await schoolInLockdown()
	await teacher.mark(alert, [maya], "missing")

	await colleague.mark(alert, [maya], "present")
	const report = await entryOf(maya)
	expect(report).toMatchObject({ status: "missing", others: [{ status: "present", roomName: "Room 102" }] })

	await colleague.mark(alert, [maya], "present", { resolves: [report.id] })
	expect(await entryOf(maya)).toMatchObject({ status: "present", markedBy: colleague.id, others: [], version: 3 })
})

test("a replayed sheet changes nothing, and publishes where its students stand now", async () => {
	const { teacher, admin, alert, path, maya } = await schoolInLockdown()
	const report = markOf(maya, "missing")
	await Promise.all([1, 2, 3].map(() => teacher.post(path, { marks: [report] })))
	await admin.mark(alert, [maya], "present", { resolves: [report.id] })
	const office = await admin.connect()

	expect((await teacher.post(path, { marks: [report] })).status).toBe(200)

	expect((await office.next("attendance:marked")).entries).toMatchObject([{ status: "present", version: 2 }])
	expect(await world.db.$count(incidentLog, eq(incidentLog.actorId, teacher.id))).toBe(1)
})

test("sheets for the same students at the same moment leave the office's screen as the records stand", async () => {
	const { teachers, admin, alert, students } = await schoolInLockdown({ teachers: 12, classSize: 2 })
	const [office, before] = await Promise.all([admin.connect(), admin.live()])

	await Promise.all(
		teachers.map((each, index) =>
			index % 3 ? each.mark(alert, students, "present") : each.mark(alert, students.toReversed(), "missing"),
		),
	)

	await Promise.all(teachers.map(({ id }) => office.next("attendance:marked", ({ markedBy }) => markedBy === id)))
	const { attendance } = await admin.live()
	expect(new Set(office.events.reduce(applyEvent, before).attendance)).toEqual(new Set(attendance))
	expect(attendance.map(({ status, version }) => [status, version])).toEqual(Array(24).fill(["missing", 12]))
})

test("a student or class that was removed while the sheet waited costs no other mark", async () => {
	const { teacher, path, maya, ben, entryOf } = await schoolInLockdown()
	await world.db.delete(students).where(eq(students.id, ben.id))

	const sheet = { classId: randomUUID(), marks: [markOf(ben, "present"), markOf(maya, "missing")] }

	expect((await teacher.post(path, sheet)).body).toMatchObject({ unknownStudentIds: [ben.id] })
	expect(await entryOf(maya)).toMatchObject({ status: "missing", classId: null })
})

test("an archived student can still be reported missing", async () => {
	const { teacher, alert, maya, entryOf } = await schoolInLockdown()
	await world.db.update(students).set({ archivedAt: new Date().toISOString() }).where(eq(students.id, maya.id))

	await teacher.mark(alert, [maya], "missing")

	expect((await entryOf(maya)).status).toBe("missing")
})

test("another school's student cannot be marked", async () => {
	const { teacher, admin, path } = await schoolInLockdown()
	const stranger = (await world.school()).students[0]!

	expect((await teacher.post(path, { marks: [markOf(stranger, "missing")] })).status).toBe(404)
	expect((await admin.live()).attendance).toEqual([])
})

test("staff hear who is missing, and of other marks only their own", async () => {
	const { teacher, colleague, alert, path, maya, ben } = await schoolInLockdown()
	const phone = await colleague.connect()

	await teacher.post(path, { marks: [markOf(maya, "missing"), markOf(ben, "elsewhere", { location: "Counsellor" })] })
	const answer = await colleague.mark(alert, [ben], "absent")

	expect((await phone.next("attendance:marked")).entries).toMatchObject([{ studentId: maya.id }])
	expect(answer.attendance).toMatchObject([{ status: "absent", location: null, others: [] }])
})

test("attendance carries over a changed alert, and a mark that names the old one still counts", async () => {
	const { teacher, admin, alert, maya, ben, entryOf } = await schoolInLockdown()
	await teacher.mark(alert, [maya], "present")

	await admin.send("evacuate")
	await teacher.mark(alert, [ben], "missing")

	expect((await entryOf(maya)).status).toBe("present")
	expect(await entryOf(ben)).toMatchObject({ status: "missing", late: false })
})

test("a missing mark after End stays with its own incident, and the office is still told", async () => {
	const { teacher, admin, alert, maya } = await schoolInLockdown()
	await admin.end(alert)
	await admin.send("hold")

	await teacher.mark(alert, [maya], "missing")

	const { attendance, late } = await admin.live()
	expect(attendance).toEqual([])
	expect(late.attendance).toMatchObject([{ studentId: maya.id, incidentId: alert.incidentId, late: true }])
})

test.each([
	["elsewhere with no location", { status: "elsewhere", location: "  " }, "marks.1.location"],
	["a location of 81 characters", { status: "elsewhere", location: "x".repeat(81) }, "marks.1.location"],
	["an unknown status", { status: "late" }, "marks.1.status"],
])("%s is refused by its row, and nothing is stored", async (_fault, mark, field) => {
	const { teacher, alert, path, maya, ben } = await schoolInLockdown()

	const { status, body } = await teacher.post(path, { marks: [markOf(maya, "present"), markOf(ben, "present", mark)] })

	expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]])
	expect(await world.db.$count(marks, eq(marks.alertId, alert.id))).toBe(0)
})

test("a sheet that is empty, too long, or gives two marks one id is refused", async () => {
	const { teacher, path, maya, ben } = await schoolInLockdown()
	const first = markOf(maya, "present")

	for (const marks of [[], Array(mostMarks + 1).fill({}), [first, markOf(ben, "missing", { id: first.id })]]) {
		const { status, body } = await teacher.post(path, { marks })
		expect([status, Object.keys(body.error.fields)]).toEqual([400, ["marks"]])
	}
})
