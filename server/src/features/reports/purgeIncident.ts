import type { Incident } from "@musterbell/core/model/incident"
import type { LogEvent } from "@musterbell/core/model/logEvent"
import { withoutNames } from "@musterbell/core/reports/studentNames"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { alerts } from "../../db/schema/alerts"
import { incidentLog } from "../../db/schema/incidentLog"
import { incidents } from "../../db/schema/incidents"
import { marks } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import { noteFields } from "./queries"
import { figuresOf, readStudentRecord, studentNames } from "./studentRecord"

/** Where staff type what they like, and so may have typed a student's name. */
const freeText = new Set(["purpose", "reason", "destination", "strategy", "conditions", "weather", "problems"])

function blotted<Fields extends object>(fields: Fields, names: string[]): Fields {
	const typed = Object.entries(fields).filter(([key, text]) => freeText.has(key) && text)
	return { ...fields, ...Object.fromEntries(typed.map(([key, text]) => [key, withoutNames(text, names)])) }
}

function blottedEvent(event: LogEvent, names: string[]): LogEvent {
	return event.kind === "alertSent" ? { ...event, details: blotted(event.details, names) } : blotted(event, names)
}

/** Erases who the students were, and keeps how many. */
export async function purgeIncident(tx: Db, incident: Incident, purgedAt: string): Promise<void> {
	const isIt = eq(incidents.id, incident.id)
	const notes = found(await tx.select(noteFields).from(incidents).where(isIt).for("no key update"))
	const record = await readStudentRecord(tx, incident.id)
	const names = studentNames(record)

	const kept = { ...blotted(notes, names), studentFigures: figuresOf(record, incident) }
	await tx
		.update(incidents)
		.set({ ...kept, unmarkedStudents: null, purgedAt })
		.where(isIt)
	await tx.delete(marks).where(eq(marks.incidentId, incident.id))

	for (const { id, ...alert } of await tx.select().from(alerts).where(eq(alerts.incidentId, incident.id))) {
		await tx.update(alerts).set(blotted(alert, names)).where(eq(alerts.id, id))
	}
	const hasText = and(eq(incidentLog.incidentId, incident.id), sql`${incidentLog.event} ?| '{details,purpose}'`)
	for (const { id, event } of await tx.select().from(incidentLog).where(hasText)) {
		await tx
			.update(incidentLog)
			.set({ event: blottedEvent(event, names) })
			.where(eq(incidentLog.id, id))
	}
}
