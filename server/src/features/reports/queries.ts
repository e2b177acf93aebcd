import { groupBy } from "@musterbell/core/lib/groupBy"
import type { AlertType } from "@musterbell/core/model/alert"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Incident } from "@musterbell/core/model/incident"
import type { TimelineEntry } from "@musterbell/core/model/report"
import { and, desc, eq, isNotNull, sql, type SQL } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { alerts } from "../../db/schema/alerts"
import { incidentLog } from "../../db/schema/incidentLog"
import { incidents } from "../../db/schema/incidents"
import { helpRequests } from "../../db/schema/responses"
import { schools } from "../../db/schema/schools"

export const noteFields = pick(incidents, "conditions", "weather", "problems")

/** Those that have ended, newest first. */
export async function listIncidents(db: Db, condition: SQL | undefined, limit = -1): Promise<Incident[]> {
	const rows = await db
		.select({
			...pick(incidents, "id", "schoolId", "isDrill", "startedAt", "outcome"),
			endedAt: sql`${incidents.endedAt}`.mapWith(incidents.startedAt),
			timeZone: schools.timeZone,
			notes: noteFields,
		})
		.from(incidents)
		.innerJoin(schools, eq(schools.id, incidents.schoolId))
		.where(and(isNotNull(incidents.endedAt), condition))
		.orderBy(desc(incidents.startedAt), desc(incidents.id))
		.limit(limit)

	const ids = rows.map(({ id }) => id)
	// An alert's id is also that of the line in the log that sent it.
	const links = await db
		.select(pick(alerts, "incidentId", "type", "schoolName", "senderName", "originRoomName"))
		.from(alerts)
		.leftJoin(incidentLog, eq(incidentLog.id, alerts.id))
		.where(isAnyOf(alerts.incidentId, ids))
		.orderBy(incidentLog.position)
	const chains = groupBy(links, ({ incidentId }) => incidentId)

	return rows.flatMap((row) => {
		const chain = chains.get(row.id) ?? []
		if (!chain[0]) return []
		const { incidentId, ...first } = chain[0]
		const changedTo: AlertType[] = [...new Set(chain.map(({ type }) => type))].slice(1)
		return { ...row, ...first, changedTo }
	})
}

export async function readTimeline(db: Db, { id, endedAt }: Incident): Promise<TimelineEntry[]> {
	const entries = await db
		.select(pick(incidentLog, "id", "at", "actorId", "actorName", "roomId", "roomName", "event", "position"))
		.from(incidentLog)
		.where(eq(incidentLog.incidentId, id))
		.orderBy(incidentLog.at, incidentLog.position)
	// What had to wait for End was stamped before it, and stored after.
	const endPosition = entries.find(({ event }) => event.kind === "alertEnded")?.position
	return entries.map(({ position, ...entry }) => ({
		...entry,
		late: endPosition ? position > endPosition : entry.at > endedAt,
	}))
}

export function listRequests(db: Db, incidentId: string): Promise<HelpRequest[]> {
	const { openedAt, kind, id } = helpRequests
	return db.select().from(helpRequests).where(eq(helpRequests.incidentId, incidentId)).orderBy(openedAt, kind, id)
}
