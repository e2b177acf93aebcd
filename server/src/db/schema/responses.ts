import { attendanceStatuses } from "@musterbell/core/model/attendance"
import { helpKinds, helpSources, helpStatuses } from "@musterbell/core/model/helpRequest"
import { assistanceTypes, replyKinds } from "@musterbell/core/model/reply"
import { sql } from "drizzle-orm"
import { bigint, boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"
import { instant } from "../columns"
import { alerts } from "./alerts"
import { users } from "./users"

export const replies = pgTable(
	"replies",
	{
		id: uuid().primaryKey().defaultRandom(),
		alertId: uuid()
			.notNull()
			.references(() => alerts.id),
		userId: uuid()
			.notNull()
			.references(() => users.id),
		userName: text().notNull(),
		roomId: uuid(),
		kinds: text({ enum: replyKinds }).array().notNull(),
		assistanceType: text({ enum: assistanceTypes }),
		updatedAt: instant().notNull(),
		version: integer().notNull().default(1),
	},
	(table) => [uniqueIndex("replies_one_each").on(table.alertId, table.userId)],
)

const during = {
	schoolId: uuid().notNull(),
	incidentId: uuid().notNull(),
	alertId: uuid()
		.notNull()
		.references(() => alerts.id),
	isDrill: boolean().notNull(),
}

export const helpRequests = pgTable(
	"help_requests",
	{
		id: uuid().primaryKey().defaultRandom(),
		...during,
		userId: uuid()
			.notNull()
			.references(() => users.id),
		userName: text().notNull(),
		roomId: uuid(),
		roomName: text(),
		kind: text({ enum: helpKinds }).notNull(),
		source: text({ enum: helpSources }).notNull(),
		status: text({ enum: helpStatuses }).notNull().default("open"),
		openedAt: instant().notNull(),
		late: boolean().notNull(),
		clearedBy: uuid().references(() => users.id),
		clearedAt: instant(),
		version: integer().notNull().default(1),
	},
	(table) => [
		index("help_requests_incident").on(table.incidentId),
		index("help_requests_open")
			.on(table.openedAt)
			.where(sql`${table.status} = 'open'`),
		index("help_requests_late")
			.on(table.schoolId, table.openedAt)
			.where(sql`${table.late}`),
	],
)

export const marks = pgTable(
	"marks",
	{
		id: uuid().primaryKey(),
		position: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity(),
		...during,
		classId: uuid(),
		studentId: uuid().notNull(),
		studentName: text().notNull(),
		grade: text().notNull(),
		status: text({ enum: attendanceStatuses }).notNull(),
		location: text(),
		resolves: uuid().array().notNull().default([]),
		markedBy: uuid().notNull(),
		markedByName: text().notNull(),
		roomId: uuid(),
		roomName: text(),
		markedAt: instant().notNull(),
		late: boolean().notNull(),
	},
	(table) => [
		index("marks_incident").on(table.incidentId, table.studentId),
		index("marks_missing")
			.on(table.markedAt)
			.where(sql`${table.status} = 'missing'`),
		index("marks_late")
			.on(table.schoolId, table.markedAt)
			.where(sql`${table.late}`),
	],
)
