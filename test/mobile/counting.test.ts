import { randomUUID } from "node:crypto"
import type { LoginBody } from "@musterbell/core/contract/auth"
import { pendingMarks, pendingTaps, withPendingMarks } from "@musterbell/mobile/helpers/pending"
import { startCounting } from "@musterbell/mobile/stores/counting"
import { expect, onTestFinished, test } from "vitest"
import { proxyToServer } from "../harness/proxy"
import { suiteWorld } from "../harness/suiteWorld"
import { until } from "../harness/until"
import { deviceMemory } from "./deviceMemory"
import { signedInStores } from "./signedInStores"

const world = await suiteWorld()
const injured = { kind: "injured", selected: true } as const

/** One device, whose wifi can be cut, with the teacher signed in on it. */
async function phoneInLockdown() {
	const school = await world.school()
	const alert = await school.admin.send("lockdown")
	const [wifi, memory] = [await proxyToServer(world.url), deviceMemory()]
	onTestFinished(wifi.close)

	async function openApp(login?: LoginBody) {
		const base = await signedInStores(wifi.url, { login, memory })
		const told: string[] = []
		const counting = startCounting({ ...base, notices: { tell: ({ title }) => told.push(title) } })
		await Promise.all([counting.queue.settled(), counting.drafts.settled()])
		const pending = () => counting.queue.getState().value
		return { ...base, ...counting, told, pending, drained: () => until("an empty queue", () => pending().length === 0) }
	}

	return { ...school, alert, wifi, memory, openApp, app: await openApp(school.teacher), maya: school.students[0]! }
}

test("two people on one device never see or send each other's queue or draft", async () => {
	const { teacher, colleague, admin, alert, maya, wifi, memory, app, openApp } = await phoneInLockdown()
	wifi.refuse()
	app.responder.reportMissing(alert, [maya.id])
	app.drafts.change((draft) => ({ ...draft, toReport: [maya.id] }))
	await app.session.signOut()
	wifi.restore()
	expect([...memory.items.values()].join()).not.toContain(maya.name)

	const borrowed = await openApp(colleague)
	expect([borrowed.pending(), borrowed.drafts.getState().value.toReport]).toEqual([[], []])
	borrowed.responder.tap(alert, injured)
	await borrowed.drained()
	expect(await admin.live()).toMatchObject({ replies: [{ userId: colleague.id }], attendance: [] })
	await borrowed.session.signOut()

	await (await openApp(teacher)).drained()
	expect((await admin.live()).attendance).toMatchObject([{ status: "missing", markedBy: teacher.id }])
})

test("a refused item and a removed student are told, and cost nothing that is behind them", async () => {
	const { admin, alert, maya, app } = await phoneInLockdown()
	const marks = [randomUUID(), maya.id].map((studentId) => ({ studentId, status: "present" as const }))

	app.responder.tap({ ...alert, id: randomUUID() }, injured)
	app.responder.sendSheet(alert, marks, { accountedFor: true })
	await app.drained()

	expect(app.told).toEqual(["Not sent: Injured", "1 student could not be marked"])
	expect(await admin.live()).toMatchObject({
		replies: [{ kinds: ["accountedFor"] }],
		attendance: [{ studentId: maya.id }],
	})
})

test("someone who moves while offline, then calls for help, is found in their new room", async () => {
	const { nurse, alert, rooms, timeZone, wifi, app } = await phoneInLockdown()
	wifi.refuse()
	app.responder.move(rooms[1]!.id, timeZone)
	app.responder.tap(alert, injured)
	await until("the app to be offline", () => app.connection.getState().status === "offline")

	wifi.restore()
	await app.drained()

	expect((await nurse.live()).helpRequests).toMatchObject([{ roomName: "Room 102" }])
})

test("a change of room that has waited overnight is not sent", async () => {
	const { teacher, rooms, app } = await phoneInLockdown()

	app.queue.add({ type: "move", roomId: rooms[1]!.id, until: new Date(Date.now() - 1).toISOString() })
	await app.drained()

	expect((await teacher.get("/me")).body.currentRoomId).toBe(teacher.homeRoomId)
})

test("a student who is reported and found while offline ends up found, on the screen and on the server", async () => {
	const { teacher, admin, alert, students, maya, wifi, app } = await phoneInLockdown()
	const shown = () => withPendingMarks([], pendingMarks(app.pending(), teacher, students))
	wifi.refuse()

	app.responder.reportMissing(alert, [maya.id])
	expect(shown()).toMatchObject([{ studentName: "Maya Ortiz", status: "missing", syncState: "pending" }])
	app.responder.markFound(shown()[0]!)
	expect(shown()).toMatchObject([{ status: "present", syncState: "pending" }])

	wifi.restore()
	await app.drained()
	expect((await admin.live()).attendance).toMatchObject([{ status: "present", wasMissing: true, syncState: "sent" }])
})

test("reporting a student takes their row, and no other, off a half-filled sheet", async () => {
	const { alert, maya, app } = await phoneInLockdown()
	const edits = { [maya.id]: { status: "missing" }, ben: { status: "absent" } } as const
	app.drafts.change((draft) => ({ ...draft, incidentId: alert.incidentId, editsByClass: { science: edits } }))

	app.responder.reportMissing(alert, [maya.id])
	await app.drained()

	expect(app.drafts.getState().value.editsByClass).toEqual({ science: { ben: edits.ben } })
})

test("after a change of alert, a pending call for help still shows, and a pending Room secured does not", async () => {
	const { admin, alert, wifi, app } = await phoneInLockdown()
	wifi.refuse()
	app.responder.tap(alert, { kind: "roomSecured", selected: true })
	app.responder.tap(alert, injured)

	expect(pendingTaps(app.pending(), await admin.send("evacuate"))).toMatchObject([injured])
})
