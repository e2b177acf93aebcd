import { classLimits } from "@musterbell/core/contract/setup"
import { counted } from "@musterbell/core/lib/words"
import { quoted } from "./ledger"
import type { ClassRecord } from "./records"

type Members = Pick<ClassRecord, "name" | "studentIds" | "coTeacherIds">

/** Holds each class in turn to the limits of Setup's forms, which could not save it again otherwise. */
export function watchClassLimits(stored: ClassRecord[]): (after: Members, before?: Members) => string | undefined {
	const { students, coTeachers, forOneStudent } = classLimits
	const classCounts = new Map<string, number>()
	const classCountOf = (studentId: string): number => classCounts.get(studentId) ?? 0
	const enrol = (studentIds: string[]): void => studentIds.forEach((id) => classCounts.set(id, classCountOf(id) + 1))
	for (const { studentIds } of stored) enrol(studentIds)

	return ({ name, studentIds, coTeacherIds }, before) => {
		const wouldHave = (excess: string): string => `${quoted(name)} would have ${excess}.`
		if (studentIds.length > students) return wouldHave(`more than ${counted(students, "student")}`)
		if (coTeacherIds.length > coTeachers) return wouldHave(`more than ${coTeachers} co-teachers`)
		const already = new Set(before?.studentIds)
		const joining = studentIds.filter((id) => !already.has(id))
		if (joining.some((id) => classCountOf(id) >= forOneStudent)) {
			return wouldHave(`a student who is already in ${forOneStudent} classes`)
		}
		enrol(joining)
	}
}
