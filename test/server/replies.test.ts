import { randomUUID } from "node:crypto"
import { statesByPlace } from "@musterbell/core/rules/roomState"
import { users } from "@musterbell/server/db/schema/users"
import { eq } from "drizzle-orm"
import { expect, test } from "vitest"
import { ok } from "../harness/client"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()
const medical = { assistanceType: "medical" }
const off = { selected: false }

async function schoolInLockdown() {
	const school = await world.school()
	const alert = await school.admin.send("lockdown")
	const requests = async () =>
		(await school.admin.live()).helpRequests.map(({ source, kind, status }) => `${source} ${kind} ${status}`).sort()
	return { ...school, alert, requests }
}

test("two devices that tap at the same moment do not overwrite each other", async () => {
	const { teacher, alert } = await schoolInLockdown()
	const kinds = ["roomSecured", "accountedFor", "injured"] as const

	await Promise.all(kinds.map((kind) => teacher.reply(alert, kind)))

	expect((await teacher.live()).replies).toMatchObject([{ kinds, roomId: teacher.homeRoomId, version: 3 }])
})

test("withdrawing the only reply turns the room grey", async () => {
	const { teacher, admin, alert } = await schoolInLockdown()
	await teacher.reply(alert, "roomSecured")
	expect(statesByPlace(await admin.live()).get(teacher.homeRoomId!)).toBe("secured")

	expect((await teacher.reply(alert, "roomSecured", off)).kinds).toEqual([])
	expect(statesByPlace(await admin.live()).get(teacher.homeRoomId!)).toBe("noReply")
})

test("a replayed tap changes nothing, and publishes the reply and its request as they stand", async () => {
	const { teacher, admin, alert, requests } = await schoolInLockdown()
	const tap = { id: randomUUID() }
	await Promise.all([teacher.reply(alert, "injured", tap), teacher.reply(alert, "injured", tap)])
	const withdrawn = await teacher.reply(alert, "injured", off)
	const office = await admin.connect()

	expect(await teacher.reply(alert, "injured", tap)).toEqual(withdrawn)

	expect((await office.next("reply:updated")).reply).toEqual(withdrawn)
	expect((await office.next("help:cleared")).request.status).toBe("cancelled")
	expect(await requests()).toEqual(["injured medical cancelled"])
})

test("the nurse hears of medical requests alone, and a colleague of none", async () => {
	const { teacher, colleague, nurse, alert } = await schoolInLockdown()
	const phone = await nurse.connect()

	await teacher.reply(alert, "needAssistance", { assistanceType: "admin" })
	await teacher.reply(alert, "injured")

	expect((await phone.next("help:opened")).request).toMatchObject({ kind: "medical", roomName: "Room 101" })
	expect(await colleague.live()).toMatchObject({ replies: [], helpRequests: [] })
})

test("in a school with no nurse, the office is still sent every request", async () => {
	const { teacher, nurse, admin, alert } = await schoolInLockdown()
	await world.db.update(users).set({ role: "staff" }).where(eq(users.id, nurse.id))
	await admin.patch("/me", { pushToken: randomUUID() })

	await teacher.send("codeBlue", { emergencyCallNeeded: true })
	await teacher.reply(alert, "needAssistance", { assistanceType: "admin" })

	await expect
		.poll(() => world.pushes.flatMap(({ userId, notice }) => (userId === admin.id ? notice.title : [])))
		.toEqual(expect.arrayContaining(["Call emergency services", "Medical help needed", "Admin help needed"]))
})

test("each chip and each Code has its own request, and a withdrawal cancels only its own", async () => {
	const { teacher, alert, requests } = await schoolInLockdown()
	await teacher.send("codeBlue", { emergencyCallNeeded: false })
	await teacher.reply(alert, "injured")
	await teacher.reply(alert, "injured")
	await teacher.reply(alert, "needAssistance", medical)

	const reply = await teacher.reply(alert, "needAssistance", off)

	expect(reply).toMatchObject({ kinds: ["injured"], assistanceType: null })
	expect(await requests()).toEqual([
		"codeBlue medical open",
		"injured medical open",
		"needAssistance medical cancelled",
	])
})

test("asking for another kind of assistance replaces the request", async () => {
	const { teacher, alert, requests } = await schoolInLockdown()
	await teacher.reply(alert, "needAssistance", { assistanceType: "admin" })

	await teacher.reply(alert, "needAssistance", medical)

	expect(await requests()).toEqual(["needAssistance admin cancelled", "needAssistance medical open"])
})

test("Need assistance must say which kind", async () => {
	const { teacher, alert } = await schoolInLockdown()
	const tap = { id: randomUUID(), kind: "needAssistance", selected: true }

	const { body } = await teacher.post(`/alerts/${alert.id}/reply`, tap)

	expect(body.error.fields).toEqual({ assistanceType: "Choose medical or admin." })
})

test("Clear turns that chip off and tells the person, and a second Clear leaves their next call alone", async () => {
	const { teacher, admin, alert, requests } = await schoolInLockdown()
	await teacher.reply(alert, "roomSecured")
	await teacher.reply(alert, "needAssistance", medical)
	const phone = await teacher.connect()
	const path = `/help-requests/${(await admin.live()).helpRequests[0]!.id}/clear`

	const cleared = await ok(admin.post(path))

	expect(cleared).toMatchObject({ status: "cleared", clearedBy: admin.id, clearedAt: expect.any(String) })
	expect((await phone.next("help:cleared")).request).toEqual(cleared)
	expect((await phone.next("reply:updated")).reply).toMatchObject({ kinds: ["roomSecured"], assistanceType: null })

	const askedAgain = await teacher.reply(alert, "needAssistance", medical)
	expect(await ok(admin.post(path))).toEqual(cleared)
	expect((await teacher.live()).replies).toEqual([askedAgain])
	expect(await requests()).toEqual(["needAssistance medical cleared", "needAssistance medical open"])
})

test("a new room takes the person's reply and open requests along", async () => {
	const { teacher, nurse, admin, alert, rooms } = await schoolInLockdown()
	await teacher.reply(alert, "injured")
	await teacher.send("codeYellow")
	const phone = await nurse.connect()

	await teacher.patch("/me", { currentRoomId: rooms[1]!.id })

	expect((await phone.next("help:opened")).request).toMatchObject({ roomName: "Room 102", version: 2 })
	expect([...statesByPlace(await admin.live())]).toEqual([[rooms[1]!.id, "medical"]])

	await teacher.patch("/me", { currentRoomId: null })
	expect([...statesByPlace(await admin.live())]).toEqual([[teacher.homeRoomId, "medical"]])
})

test("a tap may name its room, and one that names an unknown room still counts", async () => {
	const { teacher, colleague, admin, alert, rooms } = await schoolInLockdown()
	const roomId = rooms[2]!.id
	await teacher.reply(alert, "injured")

	await teacher.reply(alert, "roomSecured", { roomId })
	await teacher.reply(alert, "accountedFor")

	expect([...statesByPlace(await admin.live())]).toEqual([[roomId, "medical"]])
	expect((await colleague.reply(alert, "injured", { roomId: randomUUID() })).roomId).toBe(colleague.homeRoomId)
})

test("a call for help after End reaches the office, follows the person, and can be cleared", async () => {
	const { teacher, admin, alert, rooms } = await schoolInLockdown()
	await teacher.reply(alert, "injured")
	await admin.end(alert)

	await teacher.reply(alert, "injured")
	await teacher.patch("/me", { currentRoomId: rooms[1]!.id })

	const { helpRequests } = (await admin.live()).late
	expect(helpRequests).toMatchObject([{ status: "open", late: true, roomName: "Room 102" }])
	expect((await ok(admin.post(`/help-requests/${helpRequests[0]!.id}/clear`))).status).toBe("cleared")
})
