import { instantAt, wallClock } from "./schoolTime"

/** From midnight to midnight at the school, which is how long a chosen room lasts. */
export function schoolDay(now: Date, timeZone: string): { began: string; ends: string } {
	const today = wallClock(now, timeZone).startOf("day")
	return { began: instantAt(today, timeZone), ends: instantAt(today.add(1, "day"), timeZone) }
}
