import type { Directory } from "@musterbell/core/model/directory"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { Student } from "@musterbell/core/model/student"

/** A student's place in the list of students, or else their id. */
type Member = number | string

/** The directory as a device keeps it. Android stores 2 MB a value, and repeated ids are most of a roster. */
export interface PackedDirectory extends Omit<Directory, "students" | "classes"> {
	students: Omit<Student, "schoolId">[]
	classes: (Omit<SchoolClass, "studentIds"> & { studentIds: Member[] })[]
}

export function packDirectory({ students, classes, ...rest }: Directory): PackedDirectory {
	const places = new Map(students.map(({ id }, place) => [id, place]))
	return {
		...rest,
		students: students.map(({ schoolId, ...student }) => student),
		classes: classes.map((each) => ({ ...each, studentIds: each.studentIds.map((id) => places.get(id) ?? id) })),
	}
}

export function unpackDirectory({ students, classes, ...rest }: PackedDirectory): Directory {
	const idOf = (member: Member): string | [] => (typeof member === "string" ? member : (students[member]?.id ?? []))
	return {
		...rest,
		students: students.map((student) => ({ ...student, schoolId: rest.school.id })),
		classes: classes.map((each) => ({ ...each, studentIds: each.studentIds.flatMap(idOf) })),
	}
}
