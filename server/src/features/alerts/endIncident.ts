import type { Alert, EndOutcome } from "@musterbell/core/model/alert"
import { eq, sql, type SQL } from "drizzle-orm"
import type { Db } from "../../db/database"
import { incidents } from "../../db/schema/incidents"
import { marks } from "../../db/schema/responses"
import { students } from "../../db/schema/roster"
import { keptBy } from "../directory/queries"
import { updateAlert } from "./writes"

/** With no outcome, it is a drill that a real alert broke. Returns its last alert, ended. */
export async function endIncident(tx: Db, inForce: Alert, outcome: EndOutcome | null, at: string): Promise<Alert> {
	await tx
		.update(incidents)
		.set({ endedAt: at, outcome, unmarkedStudents: unmarkedStudents(inForce) })
		.where(eq(incidents.id, inForce.incidentId))
	return updateAlert(tx, inForce, { status: "ended", endedAt: at, outcome })
}

/** Copied from the roster, so that no later rename, delete or import changes the incident's report. */
function unmarkedStudents({ schoolId, incidentId }: Alert): SQL {
	const marked = sql`select ${marks.studentId} from ${marks} where ${marks.incidentId} = ${incidentId}`
	return sql`(
		select jsonb_agg(jsonb_build_object('id', ${students.id}, 'name', ${students.name}, 'grade', ${students.grade}))
		from ${students} where ${keptBy(students, schoolId)} and ${students.id} not in (${marked}))`
}
