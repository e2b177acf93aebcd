import { groupBy } from "@musterbell/core/lib/groupBy"
import type { Readiness } from "@musterbell/core/model/readiness"
import { readinessOf } from "@musterbell/core/rules/readiness"
import { and, count, isNull, sql, type SQL } from "drizzle-orm"
import type { PgColumn } from "drizzle-orm/pg-core"
import { isAnyOf } from "../../db/anyOf"
import { byName } from "../../db/byName"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { rooms } from "../../db/schema/places"
import { classes, students } from "../../db/schema/roster"
import { schools } from "../../db/schema/schools"
import { users } from "../../db/schema/users"
import { listStaff } from "../setup/listStaff"

function keptByAny(table: { schoolId: PgColumn; archivedAt: PgColumn }, schoolIds: string[]): SQL | undefined {
	return and(isAnyOf(table.schoolId, schoolIds), isNull(table.archivedAt))
}

/** A difference of sets and not a join, which is planned badly just after a large import. */
function countStudentsInNoClass(db: Db, schoolIds: string[]): Promise<{ schoolId: string; count: number }[]> {
	const enrolled = db
		.select({ schoolId: classes.schoolId, id: sql<string>`unnest(${classes.studentIds})` })
		.from(classes)
		.where(keptByAny(classes, schoolIds))
	const inNoClass = db
		.select(pick(students, "schoolId", "id"))
		.from(students)
		.where(keptByAny(students, schoolIds))
		.except(enrolled)
		.as("in_no_class")
	return db.select({ schoolId: inNoClass.schoolId, count: count() }).from(inNoClass).groupBy(inNoClass.schoolId)
}

function bySchool<Row extends { schoolId: string | null }>(rows: Row[]): (schoolId: string) => Row[] {
	const groups = groupBy(rows, (row) => row.schoolId)
	return (schoolId) => groups.get(schoolId) ?? []
}

/** Four queries, however many schools. */
export async function readinessBySchool(db: Db, schoolIds: string[], now: string): Promise<Map<string, Readiness>> {
	const details = await db
		.select(pick(schools, "id", "officePhone"))
		.from(schools)
		.where(isAnyOf(schools.id, schoolIds))
	const staffOf = bySchool(await listStaff(db, keptByAny(users, schoolIds), now))
	const roomsOf = bySchool(
		await db
			.select(pick(rooms, "schoolId", "name", "floorId", "polygon"))
			.from(rooms)
			.where(keptByAny(rooms, schoolIds)),
	)
	const inNoClassAt = bySchool(await countStudentsInNoClass(db, schoolIds))

	return new Map(
		details.map((school) => {
			const studentsInNoClass = inNoClassAt(school.id)[0]?.count ?? 0
			const facts = { school, staff: staffOf(school.id), rooms: byName(roomsOf(school.id)), studentsInNoClass }
			return [school.id, readinessOf(facts)]
		}),
	)
}
