import { bigint, boolean, index, integer, pgTable, text, uuid, varchar } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { users } from "./users"

/** One for each device. The push token is kept here, so that signing in at a desk does not displace a phone. */
export const sessions = pgTable(
	"sessions",
	{
		id: uuid().primaryKey().defaultRandom(),
		tokenHash: text().notNull().unique("sessions_token"),
		userId: uuid()
			.notNull()
			.references(() => users.id),
		/** When the person proved, by a mailed link, that the address is theirs. */
		linkUsedAt: instant(),
		lastUsedAt: instant().notNull(),
		pushToken: text(),
		notificationsAllowed: boolean(),
	},
	(table) => [index("sessions_user").on(table.userId), index("sessions_push_token").using("hash", table.pushToken)],
)

export const signInLinks = pgTable("sign_in_links", {
	tokenHash: text().primaryKey(),
	userId: uuid()
		.notNull()
		.references(() => users.id),
	/** The link stops working if the account's address changes. */
	email: text().notNull(),
	expiresAt: instant().notNull(),
})

/** In the shape that rate-limiter-flexible asks for. */
export const rateLimits = pgTable("rate_limits", {
	key: varchar({ length: 255 }).primaryKey(),
	points: integer().notNull().default(0),
	expire: bigint({ mode: "number" }),
})
