import type { Reply } from "@musterbell/core/model/reply"
import { and, eq, getTableColumns, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { replies } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import { newestAlertFirst } from "../alerts/queries"

const { userId, incidentId } = placeholders("userId", "incidentId")

const repliesOfPerson = prepared((db) =>
	db
		.select(getTableColumns(replies))
		.from(alerts)
		.innerJoin(replies, and(eq(replies.alertId, alerts.id), eq(replies.userId, userId)))
		.where(eq(alerts.incidentId, incidentId))
		.orderBy(...newestAlertFirst),
)

/** One for each of the incident's alerts that they have answered, newest first. */
export function listOwnReplies(tx: Db, person: { incidentId: string; userId: string }): Promise<Reply[]> {
	return repliesOfPerson(tx).execute(person)
}

const upsertReply = prepared((db) =>
	db
		.insert(replies)
		.values(placeholders("alertId", "userId", "userName", "roomId", "kinds", "assistanceType", "updatedAt"))
		.onConflictDoUpdate({
			target: [replies.alertId, replies.userId],
			set: {
				roomId: sql`excluded.room_id`,
				kinds: sql`excluded.kinds`,
				assistanceType: sql`excluded.assistance_type`,
				updatedAt: sql`excluded.updated_at`,
				version: sql`${replies.version} + 1`,
			},
		})
		.returning(),
)

export async function saveReply(tx: Db, reply: Omit<Reply, "id" | "version">): Promise<Reply> {
	return found(await upsertReply(tx).execute(reply))
}
