import { dayjs } from "@musterbell/core/lib/dayjs"

/** "10:42 AM" */
export function clockTime(at: string, timeZone: string): string {
	return dayjs(at).tz(timeZone).format("h:mm A")
}

/** "9 Dec" */
export function shortDate(at: string, timeZone: string): string {
	return dayjs(at).tz(timeZone).format("D MMM")
}

/** "10:42 AM" today, and "9 Dec, 10:42 AM" on any other day. */
export function recentTime(at: string, timeZone: string): string {
	const [day, time] = [shortDate(at, timeZone), clockTime(at, timeZone)]
	return day === shortDate(new Date().toISOString(), timeZone) ? time : `${day}, ${time}`
}

/** "03:12", and "1:03:12" after an hour. Never below zero, since a device's clock may be slow. */
export function stopwatch(ms: number): string {
	const hours = Math.floor(ms / 3_600_000)
	return (hours > 0 ? `${hours}:` : "") + dayjs.utc(Math.max(0, ms)).format("mm:ss")
}
