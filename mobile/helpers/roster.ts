import { dotted } from "@musterbell/core/lib/words"
import type { Directory } from "@musterbell/core/model/directory"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { Student } from "@musterbell/core/model/student"
import { gradeWords } from "./choices"

export type Roster = Pick<Directory, "classes" | "students">

export type StudentDetails = Map<string, { text: string; hasNamesake: boolean }>

export function teaches(userId: string, { teacherId, coTeacherIds }: SchoolClass): boolean {
	return teacherId === userId || coTeacherIds.includes(userId)
}

/** "Grade 7 · Science 7B", by student. Namesakes get all their classes, so that they can be told apart. */
export function studentDetails({ classes, students }: Roster): StudentDetails {
	const classNames = new Map(students.map(({ id }): [string, string[]] => [id, []]))
	for (const { name, studentIds } of classes) for (const id of studentIds) classNames.get(id)?.push(name)

	const bearers = new Map<string, number>()
	for (const { name } of students) bearers.set(name, (bearers.get(name) ?? 0) + 1)

	return new Map(
		students.map((student) => {
			const { id, name } = student
			const hasNamesake = bearers.get(name) !== 1
			const listed = classNames.get(id)?.slice(0, hasNamesake ? undefined : 1)
			return [id, { text: dotted(gradeWords(student), listed?.join(", ")), hasNamesake }]
		}),
	)
}

/** The class that the person is taking, then the others that they teach, then the rest of the school. */
export function ownClassFirst({ classes, students }: Roster, userId: string, takingId: string | null): Student[] {
	const taking = new Set(classes.find(({ id }) => id === takingId)?.studentIds)
	const taught = new Set(classes.flatMap((each) => (teaches(userId, each) ? each.studentIds : [])))
	return [
		...students.filter(({ id }) => taking.has(id)),
		...students.filter(({ id }) => !taking.has(id) && taught.has(id)),
		...students.filter(({ id }) => !taking.has(id) && !taught.has(id)),
	]
}
