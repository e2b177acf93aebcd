import { groupBy } from "../lib/groupBy"
import type { AttendanceEntry, AttendanceStatus, Mark } from "../model/attendance"

const precedence: AttendanceStatus[] = ["missing", "present", "elsewhere", "absent"]

const isMissing = (mark: Mark): boolean => mark.status === "missing"

/** Where one student stands, from all their marks in the order in which they were stored. */
export function studentStatus(marks: Mark[]): AttendanceEntry | null {
	// A report is a missing mark. A find is a mark that names a report, and so answers it.
	const reports = marks.filter(isMissing)
	const reported = new Set(reports.map((report) => report.id))
	const finds = marks.filter((mark) => !isMissing(mark) && mark.resolves.some((id) => reported.has(id)))
	const answered = new Set(finds.flatMap((find) => find.resolves))
	const lastFind = finds.at(-1)

	const sinceFound = marks.slice(lastFind ? marks.indexOf(lastFind) : 0)
	const unanswered = sinceFound.filter((mark) => !(isMissing(mark) && answered.has(mark.id)))
	const latestOfEachPerson = new Map(unanswered.map((mark) => [mark.markedBy, mark]))

	const [deciding, ...others] = [
		...reports.filter((report) => !answered.has(report.id)),
		...[...latestOfEachPerson.values()].filter((mark) => !isMissing(mark)),
	].sort((a, b) => precedence.indexOf(a.status) - precedence.indexOf(b.status))

	if (!deciding) return null
	return {
		...deciding,
		syncState: "sent",
		others,
		wasMissing: reports.length > 0,
		wasMissingLate: reports.some((report) => report.late),
		version: marks.length,
	}
}

/** One entry for each student in each incident that these marks speak of. */
export function attendanceFrom(marks: Mark[]): AttendanceEntry[] {
	return [...groupBy(marks, entryKey).values()].flatMap((own) => studentStatus(own) ?? [])
}

export function entryKey(mark: Mark): string {
	return mark.incidentId + mark.studentId
}

export function standingMarks(entry: AttendanceEntry): Mark[] {
	return [entry, ...entry.others]
}

/** The reports that nobody has answered yet. */
export function missingMarks(entry: AttendanceEntry): Mark[] {
	return standingMarks(entry).filter(isMissing)
}

/** What a mark must name in `resolves` to say that this student is found. */
export function missingMarkIds(entry: AttendanceEntry): string[] {
	return missingMarks(entry).map((mark) => mark.id)
}
