import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { attendanceFrom } from "@musterbell/core/rules/studentStatus"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { marks } from "../../db/schema/responses"

const { incidentId, studentIds } = placeholders("incidentId", "studentIds")
const isOfIncident = eq(marks.incidentId, incidentId)

// One look-up for each student. Given a list, the planner takes a new incident to be small and reads all its marks.
const marksOfStudents = prepared((db) => {
	const ofStudent = db
		.select()
		.from(marks)
		.where(and(isOfIncident, eq(marks.studentId, sql`listed.id`)))
		.orderBy(marks.position)
		.as("mark")
	return db
		.select()
		.from(sql`unnest(${studentIds}::uuid[]) as listed(id)`)
		.crossJoinLateral(ofStudent)
		.orderBy(ofStudent.position)
})

export async function readStudents(db: Db, incidentId: string, studentIds: string[]): Promise<AttendanceEntry[]> {
	const rows = await marksOfStudents(db).execute({ incidentId, studentIds })
	return attendanceFrom(rows.map(({ mark }) => mark))
}

const reportedIds = prepared((db) =>
	db
		.selectDistinct({ id: marks.studentId })
		.from(marks)
		.where(and(isOfIncident, eq(marks.status, "missing"))),
)

/** The students who were reported missing in an incident, found or not. */
export async function readReportedStudents(db: Db, incidentId: string): Promise<AttendanceEntry[]> {
	const studentIds = (await reportedIds(db).execute({ incidentId })).map(({ id }) => id)
	return readStudents(db, incidentId, studentIds)
}
