import type { Point } from "@musterbell/core/model/room"
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { bytes, instant } from "../columns"
import { schools } from "./schools"

export const floors = pgTable(
	"floors",
	{
		id: uuid().primaryKey().defaultRandom(),
		schoolId: uuid()
			.notNull()
			.references(() => schools.id),
		/** Floors are listed in the order in which they were added. */
		position: integer().notNull().generatedByDefaultAsIdentity(),
		label: text().notNull(),
		planImageUrl: text(),
		width: integer().notNull().default(1600),
		height: integer().notNull().default(1000),
		archivedAt: instant(),
	},
	(table) => [index("floors_school").on(table.schoolId)],
)

export const floorPlans = pgTable("floor_plans", {
	floorId: uuid()
		.primaryKey()
		.references(() => floors.id),
	image: bytes().notNull(),
})

export const rooms = pgTable(
	"rooms",
	{
		id: uuid().primaryKey().defaultRandom(),
		schoolId: uuid()
			.notNull()
			.references(() => schools.id),
		floorId: uuid().references(() => floors.id),
		name: text().notNull(),
		polygon: jsonb().$type<Point[]>().notNull().default([]),
		archivedAt: instant(),
	},
	(table) => [index("rooms_school").on(table.schoolId, table.archivedAt)],
)
