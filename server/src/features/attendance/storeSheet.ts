import type { SheetBody } from "@musterbell/core/contract/attendance"
import { attendanceStatuses } from "@musterbell/core/model/attendance"
import { sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { type Act, during, signedBy } from "../incidents/act"
import { passGate } from "../incidents/gates"

const { schoolId, incidentId, alertId, isDrill } = placeholders("schoolId", "incidentId", "alertId", "isDrill")
const { actorId, actorName, roomId, roomName } = placeholders("actorId", "actorName", "roomId", "roomName")
const { classId, marks, at } = placeholders("classId", "marks", "at")

const counts = sql.raw(attendanceStatuses.map((each) => `'${each}', count(*) filter (where status = '${each}')`).join())

const steps = {
	// FOR SHARE reads the row as it is after any wait at the gate, not as it was when the statement began.
	incident: sql`
		select ended_at is not null as is_over from incidents, ${passGate("end", schoolId)}
		where id = ${incidentId} for share of incidents`,

	class: sql`select id, name from classes where id = ${classId} and school_id = ${schoolId}`,

	// A student who has been archived may still be in the building, so their mark is kept.
	// The LIMIT has each student looked up by id, where a plain join may read the whole roster for every sheet.
	stored: sql`
		insert into marks (id, school_id, incident_id, alert_id, is_drill, class_id, student_id, student_name, grade,
			status, location, resolves, marked_by, marked_by_name, room_id, room_name, marked_at, late)
		select mark.id, student.school_id, ${incidentId}, ${alertId}, ${isDrill}, (select id from class),
			student.id, student.name, student.grade,
			mark.status, mark.location, coalesce(mark.resolves, '{}'),
			${actorId}, ${actorName}, ${roomId}, ${roomName}, ${at}, (select is_over from incident)
		from rows from (
			json_to_recordset(${marks}) as (id uuid, "studentId" uuid, status text, location text, resolves uuid[])
		) with ordinality as mark,
		lateral (select * from students where id = mark."studentId" limit 1) as student
		where student.school_id = ${schoolId}
		order by mark.ordinality
		on conflict do nothing
		returning status, resolves`,

	logged: sql`
		insert into incident_log (id, incident_id, alert_id, at, actor_id, actor_name, room_id, room_name, event)
		select gen_random_uuid(), ${incidentId}, ${alertId}, ${at}, ${actorId}, ${actorName}, ${roomId}, ${roomName},
			jsonb_build_object(
				'kind', 'attendanceSent',
				'className', (select name from class),
				'counts', jsonb_build_object(${counts}),
				'found', count(*) filter (where status <> 'missing' and resolves <> '{}'))
		from stored having count(*) > 0`,
}

const insertSheet = prepared((db) =>
	db
		.with(...Object.entries(steps).map(([name, step]) => db.$with(name, {}).as(step)))
		.select({ stored: sql`count(*)` })
		.from(sql`stored`),
)

/**
 * Appends the marks that are new, and their line in the log. It is one statement whatever the sheet's size, so no
 * lock is held while this process is busy with the next class.
 */
export async function storeSheet(db: Db, { classId, marks }: SheetBody, { alert, actor, at }: Act): Promise<void> {
	await insertSheet(db).execute({ ...during(alert), ...signedBy(actor), at, classId, marks: JSON.stringify(marks) })
}
