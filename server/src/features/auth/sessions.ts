import { and, eq, not, type Placeholder, sql, type SQL } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import { isOpenSession } from "../../db/userFacts"
import { found } from "../../http/refusal"
import { hashToken, newToken } from "./secrets"

export async function openSession(
	db: Db,
	userId: string,
	by: "password" | "link",
	at: string,
): Promise<{ id: string; token: string }> {
	const token = newToken()
	const session = { userId, tokenHash: hashToken(token), lastUsedAt: at, linkUsedAt: by === "link" ? at : null }
	const seen = db.$with("seen").as(db.update(users).set({ lastSeenAt: at }).where(eq(users.id, userId)))
	const expired = db
		.$with("expired")
		.as(db.delete(sessions).where(and(eq(sessions.userId, userId), not(isOpenSession(at)))))
	const { id } = found(await db.with(seen, expired).insert(sessions).values(session).returning({ id: sessions.id }))
	return { id, token }
}

/** Sessions slide by the hour, so that most calls write nothing. */
export function renewalDue(now: string | Placeholder): SQL<boolean> {
	return sql`(${sessions.lastUsedAt} < ${now}::timestamptz - interval '1 hour')`
}

export async function renewSessions(db: Db, sessionIds: string[], at: string): Promise<void> {
	const renewed = await db
		.update(sessions)
		.set({ lastUsedAt: at })
		.where(isAnyOf(sessions.id, sessionIds))
		.returning({ userId: sessions.userId })
	const userIds = renewed.map(({ userId }) => userId)
	await db.update(users).set({ lastSeenAt: at }).where(isAnyOf(users.id, userIds))
}
