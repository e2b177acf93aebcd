import { alertTypes } from "@musterbell/core/model/alert"
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { schools } from "./schools"
import { users } from "./users"

export const drills = pgTable(
	"drills",
	{
		id: uuid().primaryKey().defaultRandom(),
		schoolId: uuid()
			.notNull()
			.references(() => schools.id),
		type: text({ enum: alertTypes }).notNull(),
		scheduledAt: instant().notNull(),
		reminderMinutes: integer().notNull(),
		createdBy: uuid()
			.notNull()
			.references(() => users.id),
		version: integer().notNull().default(1),
		/** The alert that ran it. */
		alertId: uuid(),
		archivedAt: instant(),
	},
	(table) => [
		index("drills_school").on(table.schoolId, table.scheduledAt),
		index("drills_scheduled").on(table.scheduledAt),
	],
)
