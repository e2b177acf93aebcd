import { wallClock } from "@musterbell/core/rules/schoolTime"
import { daysAway } from "./time"

/** "Today", "Yesterday" or "Tuesday 12 January", with the year when it is another. */
export function dayName(at: string, timeZone: string): string {
	const day = wallClock(at, timeZone)
	const today = wallClock(new Date(), timeZone)
	const nearby = ["Today", "Yesterday"][-daysAway(at, Date.now(), timeZone)]
	return nearby ?? day.format(day.year() === today.year() ? "dddd D MMMM" : "ddd D MMMM YYYY")
}
