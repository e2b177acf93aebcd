import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { attendanceFrom } from "@musterbell/core/rules/studentStatus"
import { and, eq, sql, type SQL } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { marks } from "../../db/schema/responses"

type ReadAttendance = (db: Db, values: Record<string, unknown>) => Promise<AttendanceEntry[]>

const { incidentId, incidentIds, studentIds } = placeholders("incidentId", "incidentIds", "studentIds")

/** Where some students stand, from all their marks. `students` selects pairs of an incident's id and a student's. */
function attendanceOf(students: SQL): ReadAttendance {
	// One look-up for each student. In a plain join, the planner takes a new incident to be small and reads all its marks.
	const query = prepared((db) => {
		const ofStudent = db
			.select()
			.from(marks)
			.where(and(eq(marks.incidentId, sql`student.incident_id`), eq(marks.studentId, sql`student.id`)))
			.orderBy(marks.position)
			.as("mark")
		return db
			.select()
			.from(sql`(${students}) as student (incident_id, id)`)
			.crossJoinLateral(ofStudent)
			.orderBy(ofStudent.position)
	})
	return async (db, values) => attendanceFrom((await query(db).execute(values)).map(({ mark }) => mark))
}

const ofListed = attendanceOf(sql`select ${incidentId}::uuid, unnest(${studentIds}::uuid[])`)

export function readAttendance(db: Db, incidentId: string, studentIds: string[]): Promise<AttendanceEntry[]> {
	return ofListed(db, { incidentId, studentIds })
}

const ofReported = attendanceOf(sql`select distinct ${marks.incidentId}, ${marks.studentId} from ${marks}
	where ${isAnyOf(marks.incidentId, incidentIds)} and ${marks.status} = 'missing'`)

/** The students who were reported missing in these incidents, found or not. */
export function readReportedStudents(db: Db, incidentIds: string[]): Promise<AttendanceEntry[]> {
	return ofReported(db, { incidentIds })
}
