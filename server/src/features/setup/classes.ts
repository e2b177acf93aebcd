import { classBody } from "@musterbell/core/contract/setup"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { Db } from "../../db/database"
import { rooms } from "../../db/schema/places"
import { classes, students } from "../../db/schema/roster"
import { users } from "../../db/schema/users"
import { found } from "../../http/refusal"
import { classFields } from "../directory/fields"
import { listClasses } from "../directory/queries"
import type { Change } from "./changeSetup"
import { checkKept, type Draft, keptAmong, store } from "./queries"
import type { RecordKind } from "./recordRoutes"

async function readClass({ tx, schoolId }: Change, id: string): Promise<SchoolClass> {
	return found(
		await tx
			.select(classFields)
			.from(classes)
			.where(keptAmong(classes, schoolId, [id])),
	)
}

async function saveClass(change: Change, draft: Draft<SchoolClass>): Promise<void> {
	const { sent, before } = draft
	const schoolClass = classBody.parse({ ...before, ...sent })
	schoolClass.coTeacherIds = schoolClass.coTeacherIds.filter((id) => id !== schoolClass.teacherId)

	await checkKept(change, "teacherId", users, schoolClass.teacherId)
	await checkKept(change, "coTeacherIds", users, schoolClass.coTeacherIds)
	await checkKept(change, "roomId", rooms, schoolClass.roomId)
	await checkKept(change, "studentIds", students, schoolClass.studentIds)
	await store(change, classes, draft, schoolClass)
}

export async function archiveClasses(tx: Db, schoolId: string, ids: string[], at: string): Promise<void> {
	await tx
		.update(classes)
		.set({ archivedAt: at })
		.where(keptAmong(classes, schoolId, ids))
}

export const classRecords: RecordKind<SchoolClass> = {
	table: classes,
	inDirectory: true,
	list: listClasses,
	read: readClass,
	save: saveClass,
	archive: archiveClasses,
}
