import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { attendanceFrom } from "@musterbell/core/rules/studentStatus"
import { and, eq, inArray } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { marks } from "../../db/schema/responses"

const { incidentId, studentIds } = placeholders("incidentId", "studentIds")
const isOfIncident = eq(marks.incidentId, incidentId)

const marksOfStudents = prepared((db) =>
	db
		.select()
		.from(marks)
		.where(and(isOfIncident, isAnyOf(marks.studentId, studentIds)))
		.orderBy(marks.position),
)

export async function readStudents(db: Db, incidentId: string, studentIds: string[]): Promise<AttendanceEntry[]> {
	return attendanceFrom(await marksOfStudents(db).execute({ incidentId, studentIds }))
}

const marksOfReported = prepared((db) => {
	const reported = db
		.select({ studentId: marks.studentId })
		.from(marks)
		.where(and(isOfIncident, eq(marks.status, "missing")))
	return db
		.select()
		.from(marks)
		.where(and(isOfIncident, inArray(marks.studentId, reported)))
		.orderBy(marks.position)
})

/** The students who were reported missing in an incident, found or not. */
export async function readReportedStudents(db: Db, incidentId: string): Promise<AttendanceEntry[]> {
	return attendanceFrom(await marksOfReported(db).execute({ incidentId }))
}
