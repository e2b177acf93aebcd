import { dayjs } from "@musterbell/core/lib/dayjs"
import type { Drill } from "@musterbell/core/model/drill"
import { isUpcoming } from "@musterbell/core/rules/drillReminder"
import { wallClock } from "@musterbell/core/rules/schoolTime"
import { daysAway } from "./time"

/** A drill often starts late, so it stays planned until its day is over. */
export function isPlanned(drill: Drill, now: number, timeZone: string): boolean {
	return drill.alertId === null && daysAway(drill.scheduledAt, now, timeZone) >= 0
}

export function howSoon(drill: Drill, now: number, timeZone: string): string {
	const days = daysAway(drill.scheduledAt, now, timeZone)
	return isUpcoming(drill, now) ? (["Today", "Tomorrow"][days] ?? `In ${days} days`) : "Due now"
}

/** "15 min", "1 h 30 min" */
export function leadTime(minutes: number): string {
	return [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`]
		.filter(Boolean)
		.join(" ")
}

/** Said only to someone whose own clock shows another time. */
export function zoneNote(timeZone: string): string | undefined {
	const now = dayjs()
	if (wallClock(now.toDate(), timeZone).format("D H:mm") === now.format("D H:mm")) return undefined
	return `Times are the school's (${timeZone.replaceAll("_", " ")}).`
}
