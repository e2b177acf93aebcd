import { classLimits, studentBody } from "@musterbell/core/contract/setup"
import { counted } from "@musterbell/core/lib/words"
import type { Student } from "@musterbell/core/model/student"
import { and, arrayContains, not, sql } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { classes, students } from "../../db/schema/roster"
import { found, invalid } from "../../http/refusal"
import { studentFields } from "../directory/fields"
import { keptBy, listStudents } from "../directory/queries"
import type { Change } from "./changeSetup"
import { checkKept, type Draft, dropFromClasses, keptAmong, store } from "./queries"
import type { RecordKind } from "./recordRoutes"

async function readStudent({ tx, schoolId }: Change, id: string): Promise<Student> {
	return found(
		await tx
			.select(studentFields)
			.from(students)
			.where(keptAmong(students, schoolId, [id])),
	)
}

/** Leaves the student in these classes and no others. */
async function enrol(change: Change, studentId: string, classIds: string[]): Promise<void> {
	const { tx, schoolId } = change
	await checkKept(change, "classIds", classes, classIds)
	const hasStudent = arrayContains(classes.studentIds, [studentId])
	const isJoined = and(keptAmong(classes, schoolId, classIds), not(hasStudent))
	const [full] = await tx
		.select({ name: classes.name })
		.from(classes)
		.where(and(isJoined, sql`cardinality(${classes.studentIds}) >= ${classLimits.students}`))
	if (full)
		throw invalid({ classIds: `${full.name} is full. A class holds ${counted(classLimits.students, "student")}.` })

	await tx
		.update(classes)
		.set({ studentIds: sql`array_remove(${classes.studentIds}, ${studentId})` })
		.where(and(keptBy(classes, schoolId), hasStudent, not(isAnyOf(classes.id, classIds))))
	await tx
		.update(classes)
		.set({ studentIds: sql`array_append(${classes.studentIds}, ${studentId})` })
		.where(isJoined)
}

async function saveStudent(change: Change, draft: Draft<Student>): Promise<void> {
	const { id, sent, before } = draft
	const { classIds, ...student } = studentBody.parse({ ...before, ...sent })
	await store(change, students, draft, student)
	if (classIds) await enrol(change, id, classIds)
}

/** Their marks stay, so a student who is missing now is still looked for. */
export async function archiveStudents(tx: Db, schoolId: string, ids: string[], at: string): Promise<void> {
	await tx
		.update(students)
		.set({ archivedAt: at })
		.where(keptAmong(students, schoolId, ids))
	await dropFromClasses(tx, schoolId, "studentIds", ids)
}

export const studentRecords: RecordKind<Student> = {
	table: students,
	inDirectory: true,
	list: listStudents,
	read: readStudent,
	save: saveStudent,
	archive: archiveStudents,
}
