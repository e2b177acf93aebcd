import { sql } from "drizzle-orm"
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"

export const districts = pgTable(
	"districts",
	{ id: uuid().primaryKey().defaultRandom(), name: text().notNull() },
	(table) => [uniqueIndex("districts_name").on(sql`lower(${table.name})`)],
)

export const schools = pgTable(
	"schools",
	{
		id: uuid().primaryKey().defaultRandom(),
		districtId: uuid()
			.notNull()
			.references(() => districts.id),
		name: text().notNull(),
		subscriptionActive: boolean().notNull().default(true),
		officePhone: text(),
		emergencyNumber: text().notNull().default("911"),
		timeZone: text().notNull(),
		/** Rises whenever the alert starts, changes or ends. */
		seq: integer().notNull().default(0),
		/** The alert in force or, while idle, the one that ended last. */
		latestAlertId: uuid(),
		directoryVersion: integer().notNull().default(1),
	},
	(table) => [index("schools_district").on(table.districtId)],
)
