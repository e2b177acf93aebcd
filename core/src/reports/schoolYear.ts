import { dayjs } from "../lib/dayjs"
import { instantAt, wallClock } from "../rules/schoolTime"

/** A school year runs from 1 July to 30 June, and goes by the year in which it begins. */
export function schoolYearOf(at: string | Date, timeZone: string): number {
	return wallClock(at, timeZone).subtract(6, "month").year()
}

export function schoolYearBegins(year: number, timeZone: string): string {
	return instantAt(dayjs.utc(`${year}-07-01`), timeZone)
}

/** "2026–27" */
export function schoolYearName(year: number): string {
	return `${year}–${String(year + 1).slice(2)}`
}
