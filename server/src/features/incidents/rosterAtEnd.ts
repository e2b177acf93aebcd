import type { Alert } from "@musterbell/core/model/alert"
import { sql, type SQL } from "drizzle-orm"
import { marks } from "../../db/schema/responses"
import { students } from "../../db/schema/roster"
import { keptBy } from "../directory/queries"

/** What an incident keeps of the roster as it ends, so that no later rename, delete or import changes its report. */
export function rosterAtEnd({ schoolId, incidentId }: Alert): { unmarkedStudents: SQL } {
	const marked = sql`select ${marks.studentId} from ${marks} where ${marks.incidentId} = ${incidentId}`
	return {
		unmarkedStudents: sql`(
			select jsonb_agg(jsonb_build_object('id', ${students.id}, 'name', ${students.name}, 'grade', ${students.grade}))
			from ${students} where ${keptBy(students, schoolId)} and ${students.id} not in (${marked}))`,
	}
}
