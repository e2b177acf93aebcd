import { type AlertJoin, alertTypes, endOutcomes, hazards } from "@musterbell/core/model/alert"
import { sql } from "drizzle-orm"
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { incidents } from "./incidents"
import { rooms } from "./places"
import { schools } from "./schools"
import { users } from "./users"

export const alerts = pgTable(
	"alerts",
	{
		id: uuid().primaryKey(),
		schoolId: uuid()
			.notNull()
			.references(() => schools.id),
		schoolName: text().notNull(),
		incidentId: uuid()
			.notNull()
			.references(() => incidents.id),
		type: text({ enum: alertTypes }).notNull(),
		isDrill: boolean().notNull(),
		brokeDrill: boolean().notNull(),
		drillId: uuid(),
		originRoomId: uuid().references(() => rooms.id),
		originRoomName: text(),
		senderId: uuid()
			.notNull()
			.references(() => users.id),
		senderName: text().notNull(),
		joins: jsonb().$type<AlertJoin[]>().notNull().default([]),
		status: text({ enum: ["active", "ended"] })
			.notNull()
			.default("active"),
		startedAt: instant().notNull(),
		endedAt: instant(),
		outcome: text({ enum: endOutcomes }),
		hazard: text({ enum: hazards }),
		strategy: text(),
		reason: text(),
		destination: text(),
		purpose: text(),
		emergencyCallNeeded: boolean(),
	},
	(table) => [
		uniqueIndex("alerts_one_in_force")
			.on(table.schoolId)
			.where(sql`${table.status} = 'active'`),
		index("alerts_ended").on(table.endedAt),
		index("alerts_incident").on(table.incidentId),
	],
)
