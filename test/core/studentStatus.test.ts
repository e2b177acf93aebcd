import { applyEvent } from "@musterbell/core/live/applyEvent"
import { emptyLiveState, type LiveState } from "@musterbell/core/live/liveState"
import { attendanceStatuses, type Mark } from "@musterbell/core/model/attendance"
import { standingMarks, studentStatus } from "@musterbell/core/rules/studentStatus"
import fc from "fast-check"
import { expect, test } from "vitest"
import { sampleAlert } from "./sampleAlert"
import { sampleMark as mark } from "./sampleMark"

const standing = (...marks: Mark[]) => standingMarks(studentStatus(marks)!).map(({ id }) => id)

test("present outranks elsewhere, which outranks absent, and the office sees them all", () => {
	expect(standing(mark("a", "Lee", "absent"), mark("p", "Dana", "present"), mark("e", "Sam", "elsewhere"))).toEqual([
		"p",
		"e",
		"a",
	])
})

test("a person's later mark replaces their earlier one, unless that one is missing", () => {
	expect(standing(mark("p", "Lee", "present"), mark("a", "Lee", "absent"))).toEqual(["a"])
	expect(standing(mark("p", "Lee", "present"), mark("m", "Lee", "missing"))).toEqual(["m"])
	expect(standing(mark("m", "Lee", "missing"), mark("p", "Lee", "present"))).toEqual(["m", "p"])
})

test("a find lifts only the reports that it names", () => {
	const reports = [mark("m1", "Lee", "missing"), mark("m2", "Dana", "missing")]

	expect(standing(...reports, mark("f", "Sam", "present", { resolves: ["m1"] }))).toEqual(["m2", "f"])
	expect(standing(...reports, mark("f", "Sam", "present", { resolves: ["m1", "m2"] }))).toEqual(["f"])
})

test("what was said before a student was found no longer counts", () => {
	const before = [mark("p", "Dana", "present"), mark("m", "Lee", "missing")]

	expect(standing(...before, mark("f", "Lee", "absent", { resolves: ["m"] }))).toEqual(["f"])
})

/** Up to 12 marks of one student by three people. Some name earlier marks, of any status, as answered. */
const history = fc
	.array(
		fc.record({
			by: fc.constantFrom("Lee", "Dana", "Sam"),
			status: fc.constantFrom(...attendanceStatuses),
			answers: fc.array(fc.nat(11), { maxLength: 3 }),
		}),
		{ minLength: 1, maxLength: 12 },
	)
	.map((steps) =>
		steps.map(({ by, status, answers }, index) =>
			mark(String(index), by, status, { resolves: index > 0 ? answers.map((each) => String(each % index)) : [] }),
		),
	)

/** Every item at least once and up to three times, in any order. */
function duplicatedAndDelayed<Item>(items: Item[]) {
	return fc
		.subarray([...items, ...items])
		.chain((copies) => fc.shuffledSubarray([...items, ...copies], { minLength: items.length + copies.length }))
}

/** What the server holds after each arrival. It keeps the first copy of a mark. */
const storedAfterEach = (arrivals: Mark[]) => arrivals.map((_, index) => [...new Set(arrivals.slice(0, index + 1))])

test("however marks are duplicated or delayed, a student is missing until someone resolves that very mark", () => {
	const property = fc.property(history.chain(duplicatedAndDelayed), (arrivals) => {
		for (const stored of storedAfterEach(arrivals)) {
			const isAnswered = (id: string) => stored.some((each) => each.status !== "missing" && each.resolves.includes(id))
			const isMissing = stored.some(({ id, status }) => status === "missing" && !isAnswered(id))
			expect(studentStatus(stored)!.status === "missing").toBe(isMissing)
		}
	})
	fc.assert(property, { seed: 20270112, numRuns: 500 })
})

test("however its events are duplicated or delayed, the office's screen ends up as the records stand", () => {
	const broadcasts = history.map((marks) => storedAfterEach(marks).map((stored) => studentStatus(stored)!))
	const sentAndHeard = broadcasts.chain((sent) => fc.tuple(fc.constant(sent), duplicatedAndDelayed(sent)))
	const start: LiveState = { ...emptyLiveState, alert: sampleAlert("lockdown") }

	const property = fc.property(sentAndHeard, ([sent, heard]) => {
		const events = heard.map((entry) => ({ ...entry, name: "attendance:marked" as const, entries: [entry] }))
		expect(events.reduce(applyEvent, start).attendance).toEqual(sent.slice(-1))
	})
	fc.assert(property, { seed: 20270112, numRuns: 300 })
})
