import { counted, dotted } from "../lib/words"
import { attendanceStatuses } from "../model/attendance"
import type { Incident } from "../model/incident"
import type { StudentFigures } from "../model/report"
import { alertName } from "../rules/alertName"
import { alertNames } from "../rules/announcement"
import { wallClock } from "../rules/schoolTime"
import { durationWords } from "./duration"

/** "Hold drill, then Lockdown" */
export function incidentName(incident: Incident): string {
	return [alertName(incident), ...incident.changedTo.map((type) => alertNames[type])].join(", then ")
}

export function outcomeWords({ outcome, isDrill }: Incident): string {
	if (!outcome) return "Cut short by a real alert"
	if (outcome === "falseAlarm") return "False alarm"
	return isDrill ? "Completed" : "Resolved"
}

/** "10:42:07 AM", with the day when that is not the day on which the incident began. */
export function timeDuring({ startedAt, timeZone }: Incident, at: string): string {
	const time = wallClock(at, timeZone)
	return time.format(time.isSame(wallClock(startedAt, timeZone), "day") ? "h:mm:ss A" : "D MMM, h:mm:ss A")
}

/** "Tuesday 12 January 2027" */
export function fullDate(at: string | Date, timeZone: string): string {
	return wallClock(at, timeZone).format("dddd D MMMM YYYY")
}

export function milestoneWords(ms: number | null): string {
	return ms === null ? "Not by the end" : durationWords(ms)
}

/** "1 missing · 38 present · 1 never marked" */
export function standingWords(students: StudentFigures): string {
	const marked = attendanceStatuses.map((status) => students[status] > 0 && counted(students[status], status, status))
	return dotted(...marked, students.unmarked > 0 && counted(students.unmarked, "never marked", "never marked"))
}

/** Leaves out what a file system or a share sheet would trip on. */
function fileName(...parts: string[]): string {
	return [...parts.join(" ").replace(/[\s/\\:*?"<>|#%.\0-\x1f]+/g, " ")].slice(0, 70).join("").trim()
}

export function reportFileName(incident: Incident): string {
	const date = wallClock(incident.startedAt, incident.timeZone).format("YYYY-MM-DD HHmm")
	return fileName(date, alertName(incident), incident.schoolName)
}

export function drillLogFileName({ year, schoolName }: { year: number; schoolName: string }): string {
	return fileName(`Drill log ${year}-${year + 1}`, schoolName)
}
