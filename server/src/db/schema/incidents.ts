import { endOutcomes } from "@musterbell/core/model/alert"
import type { NamedStudent, StudentFigures } from "@musterbell/core/model/report"
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { schools } from "./schools"

/** The chain of alerts from the first start to End, or to the real alert that breaks a drill. */
export const incidents = pgTable(
	"incidents",
	{
		id: uuid().primaryKey().defaultRandom(),
		schoolId: uuid()
			.notNull()
			.references(() => schools.id),
		isDrill: boolean().notNull(),
		startedAt: instant().notNull(),
		endedAt: instant(),
		/** Stays null for a drill that a real alert broke. */
		outcome: text({ enum: endOutcomes }),
		/** Who on the roster had no mark at the end. With the marks, it is all that a report needs of the roster. */
		unmarkedStudents: jsonb().$type<NamedStudent[]>(),
		/** Kept once worked out: nothing after the end changes them, and they outlast a purge. */
		studentFigures: jsonb().$type<StudentFigures>(),
		conditions: text(),
		weather: text(),
		problems: text(),
		purgedAt: instant(),
	},
	(table) => [index("incidents_school").on(table.schoolId, table.startedAt)],
)
