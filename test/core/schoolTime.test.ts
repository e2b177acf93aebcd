import { dayAndTime, instantAt, wallClock } from "@musterbell/core/rules/schoolTime"
import { expect, test } from "vitest"

test("a time is shown as the school's clock has it", () => {
	expect(dayAndTime("2027-01-12T06:05:00Z", "America/Chicago")).toBe("Tue 12 Jan, 12:05 AM")
	expect(dayAndTime("2027-01-12T06:05:00Z", "Asia/Kolkata")).toBe("Tue 12 Jan, 11:35 AM")
})

test("the same time next day is 23 hours later when the clocks go forward", () => {
	const saturday = wallClock("2027-03-13T16:00:00Z", "America/Chicago")
	expect(instantAt(saturday.add(1, "day"), "America/Chicago")).toBe("2027-03-14T15:00:00.000Z")
})
