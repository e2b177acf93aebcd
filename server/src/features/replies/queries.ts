import type { Alert } from "@musterbell/core/model/alert"
import type { Reply } from "@musterbell/core/model/reply"
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { replies } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import { passGate } from "../incidents/gates"

const { schoolId, userId, incidentId } = placeholders("schoolId", "userId", "incidentId")

const personLock = prepared((db) =>
	db
		.select({ end: passGate("end", schoolId), change: passGate("change", schoolId) })
		.from(sql`pg_advisory_xact_lock(hashtext('person'), hashtext(${userId}))`),
)

/** Whatever changes a person's chips or requests holds this first. Their school's alert stays as it is meanwhile. */
export async function lockPerson(tx: Db, person: { schoolId: string; userId: string }): Promise<void> {
	await personLock(tx).execute(person)
}

/** The alert in force has no end, and a null sorts first. */
const newestAlertFirst = [desc(alerts.endedAt), desc(alerts.startedAt)]

const newestAlert = prepared((db) =>
	db
		.select()
		.from(alerts)
		.where(eq(alerts.incidentId, incidentId))
		.orderBy(...newestAlertFirst)
		.limit(1),
)

/** The incident's alert in force or, once it is over, its last. */
export async function readNewestAlert(tx: Db, incidentId: string): Promise<Alert> {
	return found(await newestAlert(tx).execute({ incidentId }))
}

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
