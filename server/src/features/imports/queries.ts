import { and, isNull, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { floors, rooms } from "../../db/schema/places"
import { classes, students } from "../../db/schema/roster"
import { users } from "../../db/schema/users"
import { keptBy } from "../directory/queries"
import type { SchoolRecords } from "./match/records"

export async function readSchoolRecords(db: Db, schoolId: string, emails: string[]): Promise<SchoolRecords> {
	const holders = await db
		.select(pick(users, "email"))
		.from(users)
		.where(and(sql`${users.email} = any(${sql.param(emails)}::text[])`, isNull(users.archivedAt)))

	return {
		emailsInUse: holders.map(({ email }) => email),
		floors: await db
			.select(pick(floors, "id", "label"))
			.from(floors)
			.where(keptBy(floors, schoolId)),
		rooms: await db
			.select(pick(rooms, "id", "name", "floorId"))
			.from(rooms)
			.where(keptBy(rooms, schoolId)),
		students: await db
			.select(pick(students, "id", "sourceId", "name", "grade"))
			.from(students)
			.where(keptBy(students, schoolId)),
		staff: await db
			.select(pick(users, "id", "sourceId", "name", "email", "role", "homeRoomId", "lastSeenAt"))
			.from(users)
			.where(keptBy(users, schoolId)),
		classes: await db
			.select(pick(classes, "id", "sourceId", "name", "period", "roomId", "teacherId", "coTeacherIds", "studentIds"))
			.from(classes)
			.where(keptBy(classes, schoolId)),
	}
}
