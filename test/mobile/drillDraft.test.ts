import { fieldErrors } from "@musterbell/core/contract/errors"
import type { Drill } from "@musterbell/core/model/drill"
import { reminderNotice, reminderTime } from "@musterbell/core/rules/drillReminder"
import { bodyOf, draftOf, type DrillDraft } from "@musterbell/mobile/helpers/drillDraft"
import { howSoon, isPlanned, zoneNote } from "@musterbell/mobile/helpers/drillWords"
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest"
import type { ZodError } from "zod"

const chicago = "America/Chicago"
const on = (date: string, time = "10:15") => ({ scheduledAt: { date, time } })
const draft: DrillDraft = { type: "hold", ...on("2030-03-11"), reminderMinutes: "15" }
const drillAt = (scheduledAt: string, reminderMinutes = 15) =>
	({ id: crypto.randomUUID(), version: 1, type: "hold", alertId: null, scheduledAt, reminderMinutes }) as Drill

function faultsIn(change: Partial<DrillDraft>) {
	try {
		bodyOf({ ...draft, ...change }, chicago)
	} catch (error) {
		return fieldErrors(error as ZodError)
	}
}

// In Chicago the clocks go forward on 10 March 2030, and back on 3 November.
beforeEach(() => void vi.setSystemTime("2030-03-08T18:00:00Z"))
afterEach(() => void vi.useRealTimers().unstubAllEnvs())

describe.each([chicago, "Europe/Lisbon", "Pacific/Auckland"])("on a phone in %s", (zone) => {
	beforeEach(() => void vi.stubEnv("TZ", zone))

	test("a time is the school's, on either side of a change of the clocks", () => {
		expect(bodyOf({ ...draft, ...on("2030-03-09") }, chicago).scheduledAt).toBe("2030-03-09T16:15:00.000Z")
		expect(bodyOf(draft, chicago).scheduledAt).toBe("2030-03-11T15:15:00.000Z")
		expect(draftOf(drillAt("2030-03-11T15:15:00.000Z"), chicago)).toEqual(draft)
		expect(zoneNote(chicago) === undefined).toBe(zone === chicago)
	})

	test("a time that the phone's own clocks skip can still be chosen", () => {
		expect(bodyOf({ ...draft, ...on("2030-03-31", "01:30") }, chicago).scheduledAt).toBe("2030-03-31T06:30:00.000Z")
	})

	test("editing a drill in the hour that comes twice does not move it", () => {
		for (const drill of [drillAt("2030-11-03T06:30:00.000Z"), drillAt("2030-11-03T07:30:00.000Z")]) {
			expect(bodyOf({ ...draftOf(drill, chicago), type: "secure" }, chicago, drill).scheduledAt).toBe(drill.scheduledAt)
		}
	})

	test("a reminder is counted in elapsed minutes, and names the school's time", () => {
		const drill = drillAt("2030-03-10T15:15:00.000Z", 1440)
		expect(reminderTime(drill)).toEqual(new Date("2030-03-09T15:15:00Z"))
		expect(reminderNotice(drill, chicago).body).toContain("Sun 10 Mar, 10:15 AM")
	})
})

test("on a Friday, a new drill is offered for Monday", () => {
	expect(draftOf(undefined, chicago)).toMatchObject(on("2030-03-11", "10:00"))
})

test("each fault is named beside its field", () => {
	expect(faultsIn(on("2030-03-10", "02:30"))).toEqual({
		scheduledAt: expect.stringContaining("clocks skip"),
	})
	expect(faultsIn(on("2030-03-08", "11:59"))).toEqual({
		scheduledAt: expect.stringContaining("has passed"),
	})
	for (const blank of [on(""), on("2030-03-11", "")])
		expect(faultsIn(blank)).toEqual({ scheduledAt: "Choose a date and a time." })
	for (const reminderMinutes of ["", "4", "1441", "7.5", "soon"]) {
		expect(faultsIn({ reminderMinutes })).toEqual({ reminderMinutes: expect.stringContaining("from 5 to 1440") })
	}
})

test("days are the school's, and a drill that is late stays planned until its day is over", () => {
	const times = [
		"2030-03-08T05:00:00Z",
		"2030-03-08T16:00:00Z",
		"2030-03-09T05:00:00Z",
		"2030-03-09T07:00:00Z",
		"2030-03-11T05:00:00Z",
	]
	const drills = times.map((time) => drillAt(time)).filter((drill) => isPlanned(drill, Date.now(), chicago))
	expect(drills.map((drill) => howSoon(drill, Date.now(), chicago))).toEqual([
		"Due now",
		"Today",
		"Tomorrow",
		"In 3 days",
	])
})
