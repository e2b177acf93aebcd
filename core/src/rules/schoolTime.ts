import type { Dayjs } from "dayjs"
import { dayjs } from "../lib/dayjs"

const formatters = new Map<string, Intl.DateTimeFormat>()

function formatterFor(timeZone: string): Intl.DateTimeFormat {
	const formatter =
		formatters.get(timeZone) ??
		new Intl.DateTimeFormat("en-US", {
			timeZone,
			hourCycle: "h23",
			year: "numeric",
			month: "2-digit",
			day: "2-digit",
			hour: "2-digit",
			minute: "2-digit",
			second: "2-digit",
		})
	formatters.set(timeZone, formatter)
	return formatter
}

/**
 * What the school's clock on the wall shows at an instant: for formatting and calendar sums, not for comparing.
 * dayjs's own `.tz()` has the engine parse a localised date, which the language does not require of a phone's engine.
 */
export function wallClock(instant: string | Date, timeZone: string): Dayjs {
	const parts = formatterFor(timeZone).formatToParts(new Date(instant))
	const { year, month, day, hour, minute, second } = Object.fromEntries(parts.map(({ type, value }) => [type, value]))
	return dayjs.utc(`${year}-${month}-${day}T${hour}:${minute}:${second}`)
}

export function instantAt(wall: Dayjs, timeZone: string): string {
	return dayjs.tz(wall.format("YYYY-MM-DDTHH:mm:ss"), timeZone).toISOString()
}

/** "10:42 AM" */
export function timeOfDay(instant: string | Date, timeZone: string): string {
	return wallClock(instant, timeZone).format("h:mm A")
}

/** "Tue 12 Jan, 10:15 AM" */
export function dayAndTime(instant: string | Date, timeZone: string): string {
	return wallClock(instant, timeZone).format("ddd D MMM, h:mm A")
}
