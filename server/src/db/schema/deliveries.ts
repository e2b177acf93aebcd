import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"

/**
 * The roll of an alert: everyone who should hear of it, named and placed as they were.
 * Rows are copied from alerts and users, thousands at a time, so they do without foreign keys.
 */
export const deliveries = pgTable(
	"deliveries",
	{
		alertId: uuid().notNull(),
		userId: uuid().notNull(),
		userName: text().notNull(),
		roomId: uuid(),
		roomName: text(),
		deliveredAt: instant(),
		openedAt: instant(),
		emailedAt: instant(),
	},
	(table) => [
		primaryKey({ columns: [table.alertId, table.userId] }),
		index("deliveries_user").on(table.userId, table.deliveredAt),
	],
)
