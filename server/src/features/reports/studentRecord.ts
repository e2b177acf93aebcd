import type { Mark } from "@musterbell/core/model/attendance"
import type { Incident } from "@musterbell/core/model/incident"
import type { NamedStudent, StudentFigures } from "@musterbell/core/model/report"
import { studentFigures } from "@musterbell/core/reports/studentFigures"
import { and, eq, isNull } from "drizzle-orm"
import type { Db } from "../../db/database"
import { incidents } from "../../db/schema/incidents"
import { marks } from "../../db/schema/responses"
import { found } from "../../http/refusal"

/** All that an incident holds about students. */
interface StudentRecord {
	marks: Mark[]
	unmarked: NamedStudent[]
	keptFigures: StudentFigures | null
	purgedAt: string | null
}

export async function readStudentRecord(db: Db, incidentId: string): Promise<StudentRecord> {
	// Marks first: if a purge comes between the two reads, its kept figures are then seen.
	const stored = await db.select().from(marks).where(eq(marks.incidentId, incidentId)).orderBy(marks.position)
	const row = found(await db.select().from(incidents).where(eq(incidents.id, incidentId)))
	return {
		marks: stored,
		unmarked: row.unmarkedStudents ?? [],
		keptFigures: row.studentFigures,
		purgedAt: row.purgedAt,
	}
}

export function figuresOf({ marks, unmarked, keptFigures }: StudentRecord, { startedAt }: Incident): StudentFigures {
	return keptFigures ?? studentFigures(marks, unmarked, startedAt)
}

export function studentNames({ marks, unmarked }: StudentRecord): string[] {
	return [...new Set([...marks.map(({ studentName }) => studentName), ...unmarked.map(({ name }) => name)])]
}

/** Works the figures out and stores them, so that a year's log does not read every mark of the year again. */
export async function keepFigures(db: Db, incident: Incident): Promise<StudentFigures> {
	const studentFigures = figuresOf(await readStudentRecord(db, incident.id), incident)
	await db
		.update(incidents)
		.set({ studentFigures })
		.where(and(eq(incidents.id, incident.id), isNull(incidents.studentFigures)))
	return studentFigures
}
