import { headcount } from "@musterbell/core/live/headcount"
import { emptyLiveState, type LiveState } from "@musterbell/core/live/liveState"
import { floorState, placesOf } from "@musterbell/core/live/places"
import type { AttendanceEntry, AttendanceStatus } from "@musterbell/core/model/attendance"
import type { Delivery } from "@musterbell/core/model/delivery"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Reply, ReplyKind } from "@musterbell/core/model/reply"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { Student } from "@musterbell/core/model/student"
import { expect, test } from "vitest"
import { sampleAlert } from "./sampleAlert"

const rooms = ["Art", "Gym", "Store"].map((id) => ({
	id,
	name: id,
	schoolId: "school",
	floorId: "ground",
	polygon: [],
}))
const places = (live: Partial<LiveState>) => placesOf({ ...emptyLiveState, ...live }, rooms)
const stateOfArt = (live: Partial<LiveState>) => places(live).find(({ id }) => id === "Art")?.state

const inRoom = (name: string, roomId: string | null) => ({ userId: name, userName: name, roomId })
const reply = (name: string, roomId: string | null, ...kinds: ReplyKind[]) =>
	({ ...inRoom(name, roomId), kinds, assistanceType: "admin" }) as Reply
const entry = (studentId: string, status: AttendanceStatus, roomId = "Art", ...others: object[]) =>
	({ studentId, status, roomId, others }) as AttendanceEntry

test("a room takes the first colour that applies: red, orange, purple, green, grey", () => {
	const kinds = ["accountedFor", "studentsMissing", "needAssistance", "injured"] as const
	const replies = kinds.map((kind) => reply(kind, "Art", kind))
	const states = [0, 1, 2, 3, 4].map((count) => stateOfArt({ replies: replies.slice(0, count).reverse() }))
	expect(states).toEqual(["noReply", "secured", "missing", "admin", "medical"])
})

test("a request colours its room only while it is open", () => {
	const call = { ...inRoom("Lee", "Art"), kind: "emergencyCall" } as HelpRequest
	expect(stateOfArt({ helpRequests: [{ ...call, status: "open" }] })).toBe("medical")
	expect(stateOfArt({ helpRequests: [{ ...call, status: "cleared" }] })).toBe("noReply")
})

test("a missing student colours the room that reported them, and not the one that saw them", () => {
	const [art, gym] = places({ attendance: [entry("maya", "missing", "Art", entry("maya", "present", "Gym"))] })
	expect(art).toMatchObject({ state: "missing", students: [{ studentId: "maya" }] })
	expect(gym).toMatchObject({ state: "noReply", students: [{ studentId: "maya" }] })
})

test("a floor is secured only when every room with staff in it has replied", () => {
	const deliveries = [inRoom("Lee", "Art"), inRoom("Dana", "Gym")] as Delivery[]
	const replies = [reply("Lee", "Art", "roomSecured"), reply("Dana", "Gym", "roomSecured")]
	expect(floorState(places({ deliveries, replies: replies.slice(1) }), "ground")).toBe("noReply")
	expect(floorState(places({ deliveries, replies }), "ground")).toBe("secured")
})

test("someone with no room, or in a room that has gone, is still listed", () => {
	const alert = sampleAlert("lockdown", { senderId: "Lee", originRoomId: null, originRoomName: null })
	const replies = [reply("Lee", null, "injured"), reply("Dana", "demolished", "needAssistance")]
	expect(places({ alert, replies }).slice(0, 2)).toMatchObject([
		{ name: "Lee", state: "medical", pinned: true },
		{ name: "Dana", state: "admin", pinned: false },
	])
})

test("a student in two classes counts in each, and once for the school, as does a student in none", () => {
	const students = ["maya", "ben", "zoe"].map((id) => ({ id }) as Student)
	const classes = [
		{ name: "Band", studentIds: ["maya"] },
		{ name: "Science", studentIds: ["maya", "ben"] },
	] as SchoolClass[]
	expect(headcount([entry("maya", "present")], { students, classes })).toMatchObject({
		school: { present: 1, unmarked: 2, total: 3 },
		classes: [
			{ schoolClass: { name: "Science" }, tally: { present: 1, unmarked: 1 } },
			{ schoolClass: { name: "Band" }, tally: { present: 1, unmarked: 0 } },
		],
	})
})
