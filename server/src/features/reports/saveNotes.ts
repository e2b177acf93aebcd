import type { NotesBody } from "@musterbell/core/contract/reports"
import { noteKinds, type Notes } from "@musterbell/core/model/incident"
import { namesIn } from "@musterbell/core/reports/studentNames"
import { eq } from "drizzle-orm"
import { incidents } from "../../db/schema/incidents"
import type { Deps } from "../../deps"
import { found, invalid } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { listStudents } from "../directory/queries"
import { noteFields } from "./queries"
import { readEndedIncident } from "./readEndedIncident"
import { readStudentRecord, studentNames } from "./studentRecord"

export async function saveNotes({ bulkDb: db }: Deps, actor: Actor, id: string, changes: NotesBody): Promise<Notes> {
	const incident = await readEndedIncident(db, actor, "manageSchool", id)
	if (Object.keys(changes).length === 0) return incident.notes
	if (incident.isDrill) {
		// After a purge the drill itself knows no names, so today's roster counts too.
		const roster = await listStudents(db, incident.schoolId)
		refuseNames(changes, [...studentNames(await readStudentRecord(db, id)), ...roster.map(({ name }) => name)])
	}
	return found(await db.update(incidents).set(changes).where(eq(incidents.id, id)).returning(noteFields))
}

/** A drill's notes go into the drill log, which is handed to people outside the school. */
function refuseNames(changes: NotesBody, names: string[]): void {
	for (const kind of noteKinds) {
		const [name] = namesIn(changes[kind] ?? "", names)
		if (name) throw invalid({ [kind]: `The drill log names no student. Leave out “${name}”.` })
	}
}
