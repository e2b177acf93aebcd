import { index, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { rooms } from "./places"
import { schools } from "./schools"
import { users } from "./users"

export const students = pgTable(
	"students",
	{
		id: uuid().primaryKey().defaultRandom(),
		schoolId: uuid()
			.notNull()
			.references(() => schools.id),
		name: text().notNull(),
		grade: text().notNull(),
		/** Their id in the student system that they were imported from. */
		sourceId: text(),
		archivedAt: instant(),
	},
	(table) => [index("students_school").on(table.schoolId, table.archivedAt)],
)

/** A class is always read and written whole, so its members are arrays and not a table. */
export const classes = pgTable(
	"classes",
	{
		id: uuid().primaryKey().defaultRandom(),
		schoolId: uuid()
			.notNull()
			.references(() => schools.id),
		name: text().notNull(),
		teacherId: uuid().references(() => users.id),
		coTeacherIds: uuid().array().notNull().default([]),
		period: text(),
		roomId: uuid().references(() => rooms.id),
		studentIds: uuid().array().notNull().default([]),
		sourceId: text(),
		archivedAt: instant(),
	},
	(table) => [index("classes_school").on(table.schoolId, table.archivedAt)],
)
