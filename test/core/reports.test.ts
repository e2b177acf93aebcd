import type { RollEntry, TimelineEntry } from "@musterbell/core/model/report"
import { durationWords } from "@musterbell/core/reports/duration"
import { reachCurve } from "@musterbell/core/reports/reachCurve"
import { silentRooms, staffFigures } from "@musterbell/core/reports/staffFigures"
import { namesIn, withoutNames } from "@musterbell/core/reports/studentNames"
import fc from "fast-check"
import { expect, test } from "vitest"

const at = (ms: number) => new Date(1_800_000_000_000 + ms).toISOString()
const span = { startedAt: at(0), endedAt: at(60_000) }
const onRoll = (ms: number | null, index: number): RollEntry => ({
	userId: `user ${index}`,
	userName: `Teacher ${index}`,
	roomId: `room ${index}`,
	roomName: `Room ${index}`,
	reachedAt: ms === null ? null : at(ms),
	emailedAt: null,
})

test("each milestone is the first moment at which that share of staff had been reached", () => {
	const rolls = fc.array(fc.option(fc.integer({ min: 0, max: 70_000 }), { freq: 20 }), { minLength: 1, maxLength: 40 })
	const holds = fc.property(rolls, (times) => {
		const figures = staffFigures(times.map(onRoll), span)
		const tenthsBy = (ms: number) => (10 * times.filter((time) => time !== null && time <= ms).length) / times.length
		for (const [ms, tenths] of [
			[figures.halfMs, 5],
			[figures.nineInTenMs, 9],
			[figures.allMs, 10],
		] as const) {
			expect(tenthsBy(ms === null ? 60_000 : ms - 1)).toBeLessThan(tenths)
			if (ms !== null) expect(tenthsBy(ms)).toBeGreaterThanOrEqual(tenths)
		}
	})
	fc.assert(holds, { seed: 7 })
})

test("a school with no staff still has a curve that can be drawn", () => {
	expect(reachCurve(staffFigures([], span), 300, 180)).toMatchObject({ line: "M40 156H294", dots: [] })
})

test("a room is not silent because its teacher replied from somewhere else", () => {
	const entry = (actorId: string, roomName: string, event: object) =>
		({ actorId, roomId: roomName, roomName, event, late: false }) as TimelineEntry
	const timeline = [entry("user 0", "Gym", { kind: "replied" }), entry("user 1", "Library", { kind: "moved" })]
	expect(silentRooms([0, 0, 0].map(onRoll), timeline).map(({ roomName }) => roomName)).toEqual(["Library", "Room 2"])
})

test.each([
	[0, "0 s"],
	[31, "0.1 s"],
	[9999, "10 s"],
	[59_001, "1 min"],
	[192_000, "3 min 12 s"],
	[3_900_000, "1 h 5 min"],
])("%i ms reads as %s", (ms, words) => {
	expect(durationWords(ms)).toBe(words)
})

const names = ["Maya Ortiz", "May Li", "Al", "李明", "Zoë (Zo) Brandt"]

test("a name is found whole, in any case or script, and not inside another word", () => {
	expect(namesIn("All may line up. MAYA ORTIZ and 我们找到李明了", names)).toEqual(["Maya Ortiz", "李明"])
})

test("blotting out names leaves the words around them", () => {
	expect(withoutNames("maya ortiz may be with Zoe\u0308. Maya's bag: 李明拿了", names)).toBe(
		"[name] may be with [name]. [name]'s bag: [name]拿了",
	)
})
