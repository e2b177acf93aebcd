import { dayjs } from "@musterbell/core/lib/dayjs"
import { and, eq, exists, gt, isNull, lte } from "drizzle-orm"
import type { Db } from "../../db/database"
import { signInLinks } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { hashToken, newToken } from "./secrets"

/** The token follows a `#`, so fetching the link, as a mail scanner does, never brings it to the server. */
export async function createLink(
	{ db, clock, publicUrl }: Pick<Deps, "db" | "clock" | "publicUrl">,
	user: { id: string; email: string },
	minutes: number,
): Promise<string> {
	const now = dayjs(clock.now())
	const token = newToken()
	const expiresAt = now.add(minutes, "minute").toISOString()
	await db.delete(signInLinks).where(lte(signInLinks.expiresAt, now.toISOString()))
	await db.insert(signInLinks).values({ tokenHash: hashToken(token), userId: user.id, email: user.email, expiresAt })
	return new URL(`#token=${token}`, publicUrl).href
}

/** Returns the address that the link was mailed to. */
export async function spendLink(tx: Db, token: string, at: string): Promise<string> {
	const sameAccount = and(
		eq(users.id, signInLinks.userId),
		eq(users.email, signInLinks.email),
		isNull(users.archivedAt),
	)
	const [link] = await tx
		.delete(signInLinks)
		.where(
			and(
				eq(signInLinks.tokenHash, hashToken(token)),
				gt(signInLinks.expiresAt, at),
				exists(tx.select().from(users).where(sameAccount)),
			),
		)
		.returning()
	if (!link) throw new Refusal(401, "linkSpent", "This link has been used or has expired. Ask for a new one.")
	return link.email
}
