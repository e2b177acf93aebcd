import { dayjs } from "../lib/dayjs"
import { instantAt, wallClock } from "./schoolTime"

/** A substitute's account works through the whole of its end date, by the school's clock. */
export function accessEndOf(endDate: string, timeZone: string): string {
	return instantAt(dayjs.utc(endDate).add(1, "day"), timeZone)
}

export function endDateOf(accessEndsAt: string, timeZone: string): string {
	// From midday, since some zones change their clocks at midnight.
	return wallClock(accessEndsAt, timeZone).subtract(12, "hour").format("YYYY-MM-DD")
}
