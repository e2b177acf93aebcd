import type { LogEvent } from "@musterbell/core/model/logEvent"
import { bigint, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { alerts } from "./alerts"
import { users } from "./users"

/** Who did what, with names as they were. */
export const incidentLog = pgTable(
	"incident_log",
	{
		/** The client's own id for a send or a tap, which is how a replay is known. */
		id: uuid().primaryKey(),
		position: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
		incidentId: uuid().notNull(),
		alertId: uuid()
			.notNull()
			.references(() => alerts.id),
		at: instant().notNull(),
		actorId: uuid()
			.notNull()
			.references(() => users.id),
		actorName: text().notNull(),
		roomId: uuid(),
		roomName: text(),
		event: jsonb().$type<LogEvent>().notNull(),
	},
	(table) => [
		index("incident_log_incident").on(table.incidentId, table.position),
		index("incident_log_actor").on(table.actorId, table.at),
	],
)
