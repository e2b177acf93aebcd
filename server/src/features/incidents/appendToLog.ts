import { randomUUID } from "node:crypto"
import type { Alert } from "@musterbell/core/model/alert"
import type { LogEvent } from "@musterbell/core/model/logEvent"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { incidentLog } from "../../db/schema/incidentLog"
import type { Actor } from "../auth/authenticate"
import { signedBy } from "./act"

interface Entry {
	/** The client's own id, for what it may send twice. */
	id?: string
	alert: Pick<Alert, "id" | "incidentId">
	actor: Actor
	at: string
	event: LogEvent
}

const insertEntry = prepared((db) =>
	db
		.insert(incidentLog)
		.values(placeholders("id", "incidentId", "alertId", "at", "actorId", "actorName", "roomId", "roomName", "event"))
		.onConflictDoNothing(),
)

/** False if an entry with this id is already there. */
export async function appendToLog(tx: Db, { id = randomUUID(), alert, actor, at, event }: Entry): Promise<boolean> {
	const entry = { id, incidentId: alert.incidentId, alertId: alert.id, at, event, ...signedBy(actor) }
	const { rowCount } = await insertEntry(tx).execute(entry)
	return rowCount === 1
}
