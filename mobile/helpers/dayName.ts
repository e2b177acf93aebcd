import { wallClock } from "@musterbell/core/rules/schoolTime"

/** "Today", "Yesterday" or "Tuesday 12 January", with the year when it is another. */
export function dayName(at: string, timeZone: string): string {
	const day = wallClock(at, timeZone).startOf("day")
	const today = wallClock(new Date(), timeZone).startOf("day")
	const nearby = ["Today", "Yesterday"][today.diff(day, "day")]
	return nearby ?? day.format(day.year() === today.year() ? "dddd D MMMM" : "ddd D MMMM YYYY")
}
