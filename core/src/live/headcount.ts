import type { AttendanceEntry, AttendanceStatus } from "../model/attendance"
import type { Directory } from "../model/directory"
import type { SchoolClass } from "../model/schoolClass"

export type Tally = Record<AttendanceStatus | "unmarked" | "total", number>

export interface ClassCount {
	schoolClass: SchoolClass
	tally: Tally
}

export interface Headcount {
	/** Each student on the roster once, however many classes they are in. */
	school: Tally
	/** Those with a missing student first, then those with students not yet marked. */
	classes: ClassCount[]
	entries: Map<string, AttendanceEntry>
}

function urgency({ tally }: ClassCount): number {
	return 2 * Math.sign(tally.missing) + Math.sign(tally.unmarked)
}

export function headcount(attendance: AttendanceEntry[], roster: Pick<Directory, "classes" | "students">): Headcount {
	const entries = new Map(attendance.map((entry) => [entry.studentId, entry]))

	function tallyOf(studentIds: string[]): Tally {
		const tally = { present: 0, absent: 0, missing: 0, elsewhere: 0, unmarked: 0, total: studentIds.length }
		for (const id of studentIds) tally[entries.get(id)?.status ?? "unmarked"] += 1
		return tally
	}

	return {
		school: tallyOf(roster.students.map((student) => student.id)),
		classes: roster.classes
			.filter((schoolClass) => schoolClass.studentIds.length > 0)
			.map((schoolClass) => ({ schoolClass, tally: tallyOf(schoolClass.studentIds) }))
			.sort((a, b) => urgency(b) - urgency(a)),
		entries,
	}
}
