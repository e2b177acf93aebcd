import { setTimeout as delay } from "node:timers/promises"
import { openRequests } from "@musterbell/core/live/urgentFirst"
import type { LiveState } from "@musterbell/core/live/liveState"
import { attendanceStatuses } from "@musterbell/core/model/attendance"
import { assistanceTypes, replyKinds } from "@musterbell/core/model/reply"
import { missingMarkIds } from "@musterbell/core/rules/studentStatus"
import { createSocket, socketRealtime } from "@musterbell/mobile/services/socketRealtime"
import fc from "fast-check"
import { expect, test, vi } from "vitest"
import { ok } from "../harness/client"
import { suiteWorld } from "../harness/suiteWorld"
import { until } from "../harness/until"
import { signedInStores } from "./signedInStores"

const world = await suiteWorld()

const who = fc.nat(3)
const step = fc.oneof(
	{
		weight: 5,
		arbitrary: fc.record({
			does: fc.constant("reply"),
			who,
			kind: fc.constantFrom(...replyKinds),
			selected: fc.constantFrom(true, true, false),
			assistanceType: fc.constantFrom(...assistanceTypes),
		}),
	},
	{
		weight: 5,
		arbitrary: fc.record({
			does: fc.constant("mark"),
			who,
			student: fc.nat(7),
			status: fc.constantFrom(...attendanceStatuses),
		}),
	},
	{ weight: 3, arbitrary: fc.record({ does: fc.constantFrom("clear", "find") }) },
	{ weight: 1, arbitrary: fc.record({ does: fc.constant("move"), who, room: fc.nat(3) }) },
)
const round = fc.record({
	steps: fc.array(step, { minLength: 3, maxLength: 8 }),
	link: fc.constantFrom("holds", "holds", "is down", "comes back meanwhile", "comes back meanwhile"),
	alertChanges: fc.constantFrom(false, false, false, false, true),
})
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never

function inOneOrder(state: LiveState) {
	const by = <Item>(key: keyof Item, items: Item[]) => Object.fromEntries(items.map((item) => [item[key], item]))
	return {
		...state,
		replies: by("userId", state.replies),
		helpRequests: by("id", state.helpRequests),
		attendance: by("studentId", state.attendance),
		deliveries: by("userId", state.deliveries),
	}
}

test.each([1, 2, 3])(
	"after random replies, marks, clears and reconnects the office holds a fresh snapshot: seed %i",
	async (seed) => {
		const { id, admin, teachers, students, rooms } = await world.school({ teachers: 4, classSize: 2 })
		const socket = createSocket(world.url)
		const office = await signedInStores(world.url, { login: admin, realtime: socketRealtime(socket) })
		const held = () => office.live.getState().schools[id]!
		let alert = await admin.send("hold")
		await until("the alert", () => held()?.alert)

		// Snapshots travel slowly, so that newer events overtake them.
		const { get } = office.api
		vi.spyOn(office.api, "get").mockImplementation(async (path) => delay(100, await get(path)))

		async function take(step: Step) {
			switch (step.does) {
				case "reply": {
					const assistanceType = step.kind === "needAssistance" ? step.assistanceType : undefined
					return teachers[step.who]!.reply(alert, step.kind, { selected: step.selected, assistanceType })
				}
				case "mark": {
					const location = step.status === "elsewhere" ? "Library" : undefined
					return teachers[step.who]!.mark(alert, [students[step.student]!], step.status, { location })
				}
				case "move":
					return ok(teachers[step.who]!.patch("/me", { currentRoomId: rooms[step.room]!.id }))
				case "clear": {
					const [request] = openRequests(held().helpRequests)
					return request && ok(admin.post(`/help-requests/${request.id}/clear`))
				}
				case "find": {
					const entry = held().attendance.find(({ status }) => status === "missing")
					return entry && admin.mark(alert, [{ id: entry.studentId }], "present", { resolves: missingMarkIds(entry) })
				}
			}
		}

		async function changeAlert() {
			alert = await admin.send(alert.type === "hold" ? "secure" : "hold", { seenAlertId: alert.id })
		}

		for (const { steps, link, alertChanges } of fc.sample(round, { seed, numRuns: 15, unbiased: true })) {
			if (link !== "holds") socket.disconnect()
			if (link === "comes back meanwhile") socket.connect()
			await Promise.all([...steps.map(take), alertChanges && changeAlert()])
			if (link === "is down") socket.connect()

			await vi.waitFor(
				async () => {
					const snapshot = await admin.live()
					expect(inOneOrder(held())).toEqual(inOneOrder(snapshot))
				},
				{ timeout: 5000 },
			)
		}
		expect(held().attendance).not.toEqual([])
		expect(held().helpRequests).not.toEqual([])
	},
)
