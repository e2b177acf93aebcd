import { groupBy } from "../lib/groupBy"
import type { Mark } from "../model/attendance"
import type { MissingReport, NamedStudent, StudentFigures, UnmarkedStudent } from "../model/report"
import { attendanceFrom } from "../rules/studentStatus"
import { msBetween } from "./duration"

// Each takes all the marks of one incident, in the order in which they were stored.

export function missingReports(marks: Mark[]): MissingReport[] {
	const answers = marks
		.filter(({ status }) => status !== "missing")
		.flatMap((find) => find.resolves.map((reportId) => ({ find, key: find.studentId + reportId })))
	const byReport = groupBy(answers, ({ key }) => key)
	return marks
		.filter(({ status }) => status === "missing")
		.map((mark) => ({ mark, find: byReport.get(mark.studentId + mark.id)?.[0]?.find ?? null }))
}

/** Those of `roster` who had no mark by the end. */
export function neverMarked(marks: Mark[], roster: NamedStudent[]): UnmarkedStudent[] {
	const marked = new Set(marks.filter(({ late }) => !late).map(({ studentId }) => studentId))
	const lateEntries = attendanceFrom(marks.filter(({ studentId }) => !marked.has(studentId)))
	const lateMarks = new Map(lateEntries.map(({ studentId, status, markedAt }) => [studentId, { status, markedAt }]))
	return roster
		.filter(({ id }) => !marked.has(id))
		.map((student) => ({ ...student, lateMark: lateMarks.get(student.id) ?? null }))
}

export function studentFigures(marks: Mark[], roster: NamedStudent[], startedAt: string): StudentFigures {
	const inTime = marks.filter(({ late }) => !late)
	const entries = attendanceFrom(inTime)
	const tally = { present: 0, absent: 0, elsewhere: 0, missing: 0, unmarked: neverMarked(inTime, roster).length }
	for (const { status } of entries) tally[status] += 1

	const total = entries.length + tally.unmarked
	const accountedFor = entries.length - tally.missing
	const firstMarks = [...groupBy(inTime, ({ studentId }) => studentId).values()].map(([first]) => first)
	const finds = missingReports(inTime).map(({ find }) => find)
	const lastAt = [...firstMarks, ...finds]
		.flatMap((mark) => mark?.markedAt ?? [])
		.sort()
		.at(-1)

	return {
		...tally,
		total,
		accountedFor,
		allMs: lastAt && accountedFor === total ? msBetween(startedAt, lastAt) : null,
	}
}
