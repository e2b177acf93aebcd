import { dayjs } from "../lib/dayjs"
import type { Drill } from "../model/drill"
import type { Notice } from "../model/notice"
import { alertNames } from "./announcement"
import { dayAndTime } from "./schoolTime"

export function isUpcoming(drill: Drill, now: Date | number): boolean {
	return drill.alertId === null && dayjs(drill.scheduledAt).isAfter(now)
}

/** Counted in elapsed minutes, so neither a time zone nor a change of the clocks moves it. */
export function reminderTime(drill: Drill): Date {
	return dayjs(drill.scheduledAt).subtract(drill.reminderMinutes, "minute").toDate()
}

export function reminderKey(drill: Drill): string {
	return `drillReminder:${drill.id}:${drill.version}`
}

/** It names the time, not the minutes left, so it is still true when it is read late. */
export function reminderNotice(drill: Drill, timeZone: string): Notice {
	return {
		key: reminderKey(drill),
		kind: "drillReminder",
		schoolId: drill.schoolId,
		title: `Drill reminder: ${alertNames[drill.type]}`,
		body: `A drill is planned for ${dayAndTime(drill.scheduledAt, timeZone)}.`,
		tone: "chime",
	}
}
