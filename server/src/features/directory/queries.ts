import type { Floor } from "@musterbell/core/model/floor"
import type { Room } from "@musterbell/core/model/room"
import type { School } from "@musterbell/core/model/school"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { Student } from "@musterbell/core/model/student"
import { and, eq, isNull, sql, type SQL } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import { byName } from "../../db/byName"
import type { Db } from "../../db/database"
import { floors, rooms } from "../../db/schema/places"
import { classes, students } from "../../db/schema/roster"
import { schools } from "../../db/schema/schools"
import { endIfSilent } from "../../db/transaction"
import { found } from "../../http/refusal"
import { classFields, floorFields, roomFields, schoolFields, studentFields } from "./fields"

/** The rows that a school has now: its own, less the archived. */
export function keptBy(table: { schoolId: PgColumn; archivedAt: PgColumn }, schoolId: string): SQL | undefined {
	return and(eq(table.schoolId, schoolId), isNull(table.archivedAt))
}

export async function readSchool(db: Db, schoolId: string): Promise<School> {
	return found(await db.select(schoolFields).from(schools).where(eq(schools.id, schoolId)))
}

export function listFloors(db: Db, schoolId: string): Promise<Floor[]> {
	return db.select(floorFields).from(floors).where(keptBy(floors, schoolId)).orderBy(floors.position)
}

export async function listRooms(db: Db, schoolId: string): Promise<Room[]> {
	return byName(await db.select(roomFields).from(rooms).where(keptBy(rooms, schoolId)))
}

export async function listClasses(db: Db, schoolId: string): Promise<SchoolClass[]> {
	return byName(await db.select(classFields).from(classes).where(keptBy(classes, schoolId)))
}

export async function listStudents(db: Db, schoolId: string): Promise<Student[]> {
	return byName(await db.select(studentFields).from(students).where(keptBy(students, schoolId)))
}

/** Tells devices that their copy is out of date. It locks the school against alerts, so make it a transaction's last step. */
export async function raiseDirectoryVersion(tx: Db, schoolId: string): Promise<void> {
	await endIfSilent(tx)
	await tx
		.update(schools)
		.set({ directoryVersion: sql`${schools.directoryVersion} + 1` })
		.where(eq(schools.id, schoolId))
}
