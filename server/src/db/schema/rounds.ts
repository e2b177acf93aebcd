import { integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"

export const pushKinds = ["alertPush", "chasePush", "endPush", "helpPush", "missingPush", "reminderPush"] as const
export const kindsWithoutPush = ["roll", "chaseMail", "endMail"] as const

/**
 * A round tells everyone concerned of one record, by one means. A row appears only when a process takes the round up,
 * and says how far it got. What is due, its words and its addresses are always read from the records themselves.
 */
export const rounds = pgTable(
	"rounds",
	{
		kind: text({ enum: [...pushKinds, ...kindsWithoutPush] }).notNull(),
		/** The alert, help request, mark or drill. */
		subjectId: uuid().notNull(),
		/** An edited drill gets a new round. */
		version: integer().notNull(),
		attempt: integer().notNull(),
		/** Null between attempts. */
		leaseId: uuid(),
		/** When any process may take it up, by the database's clock. Null once it is finished. */
		freeAt: instant(),
		/** The sessions or users that the next attempt leaves out. */
		served: uuid().array().notNull(),
	},
	(table) => [primaryKey({ columns: [table.kind, table.subjectId, table.version] })],
)

export type Round = typeof rounds.$inferSelect
