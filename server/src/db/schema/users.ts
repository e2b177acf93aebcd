import { roles } from "@musterbell/core/model/user"
import { isNull, sql } from "drizzle-orm"
import { check, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { rooms } from "./places"
import { districts, schools } from "./schools"

export const users = pgTable(
	"users",
	{
		id: uuid().primaryKey().defaultRandom(),
		districtId: uuid()
			.notNull()
			.references(() => districts.id),
		schoolId: uuid().references(() => schools.id),
		name: text().notNull(),
		email: text().notNull(),
		role: text({ enum: roles }).notNull(),
		passwordHash: text(),
		homeRoomId: uuid().references(() => rooms.id),
		chosenRoomId: uuid().references(() => rooms.id),
		chosenRoomUntil: instant(),
		/** A substitute's account stops working at this moment. */
		accessEndsAt: instant(),
		invitedAt: instant(),
		/** Null until the first sign-in, then right to within an hour. */
		lastSeenAt: instant(),
		/** Their id in the student system that they were imported from. */
		sourceId: text(),
		archivedAt: instant(),
	},
	(table) => [
		uniqueIndex("users_email").on(table.email).where(isNull(table.archivedAt)),
		index("users_school").on(table.schoolId, table.archivedAt),
		check("users_email_lower_case", sql`${table.email} = lower(${table.email})`),
		check("users_school_fits_role", sql`(${table.schoolId} is null) = (${table.role} = 'districtAdmin')`),
	],
)
