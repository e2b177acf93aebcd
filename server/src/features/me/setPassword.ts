import type { PasswordBody } from "@musterbell/core/contract/me"
import { dayjs } from "@musterbell/core/lib/dayjs"
import { and, eq, ne } from "drizzle-orm"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { found, invalid } from "../../http/refusal"
import { countAttempt, forgetAttempts } from "../auth/attempts"
import type { Actor } from "../auth/authenticate"
import { hashPassword, isPassword } from "../auth/passwords"

/** For this long after signing in by link, a forgotten password can be replaced. */
const resetMinutes = 30

export async function setPassword({ db, clock, live }: Deps, actor: Actor, body: PasswordBody): Promise<void> {
	const { oldHash, linkUsedAt } = found(
		await db
			.select({ oldHash: users.passwordHash, linkUsedAt: sessions.linkUsedAt })
			.from(sessions)
			.innerJoin(users, eq(users.id, sessions.userId))
			.where(eq(sessions.id, actor.sessionId)),
	)

	const justUsedLink = linkUsedAt !== null && dayjs(clock.now()).diff(linkUsedAt, "minute") < resetMinutes
	if (oldHash && !justUsedLink) {
		await countAttempt(db, "password", actor.id)
		if (!(await isPassword(body.currentPassword ?? "", oldHash))) {
			throw invalid({ currentPassword: "Enter your current password. If you forgot it, sign in by link first." })
		}
	}

	const passwordHash = await hashPassword(body.password)
	await transaction(db, async (tx) => {
		await tx.update(users).set({ passwordHash }).where(eq(users.id, actor.id))
		// Whoever knew the old password is signed out. A first password silences nobody's phone.
		if (oldHash) await tx.delete(sessions).where(and(eq(sessions.userId, actor.id), ne(sessions.id, actor.sessionId)))
	})
	await forgetAttempts(db, "password", actor.id)
	await live.recheckAccess([actor.id])
}
