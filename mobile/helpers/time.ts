import { dayjs } from "@musterbell/core/lib/dayjs"
import { timeOfDay, wallClock } from "@musterbell/core/rules/schoolTime"

/** By the school's calendar: 0 today, 1 tomorrow, -1 yesterday. */
export function daysAway(at: string, now: number, timeZone: string): number {
	const today = wallClock(new Date(now), timeZone).startOf("day")
	return wallClock(at, timeZone).startOf("day").diff(today, "day")
}

/** "9 Dec", with the year once that could be in doubt. */
export function shortDate(at: string | Date, timeZone: string): string {
	return wallClock(at, timeZone).format(dayjs().diff(at, "month") < 10 ? "D MMM" : "D MMM YYYY")
}

/** "10:42 AM" today, and "9 Dec, 10:42 AM" on any other day. */
export function recentTime(at: string, timeZone: string): string {
	const time = timeOfDay(at, timeZone)
	return daysAway(at, Date.now(), timeZone) === 0 ? time : `${shortDate(at, timeZone)}, ${time}`
}

/** "03:12", and "1:03:12" after an hour. Never below zero, since a device's clock may be slow. */
export function stopwatch(ms: number): string {
	const hours = Math.floor(ms / 3_600_000)
	return (hours > 0 ? `${hours}:` : "") + dayjs.utc(Math.max(0, ms)).format("mm:ss")
}
