import type { LoginBody, SignedIn } from "@musterbell/core/contract/auth"
import { and, eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import { transaction } from "../../db/transaction"
import { hasSubscription, isCurrentUser } from "../../db/userFacts"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { readMe } from "../me/readMe"
import { countAttempt, forgetAttempts } from "./attempts"
import type { Actor } from "./authenticate"
import { createLink, spendLink } from "./links"
import { isPassword } from "./passwords"
import { openSession } from "./sessions"

const linkMinutes = 15

async function accountFor(
	db: Db,
	email: string,
	at: string,
): Promise<{ id: string; email: string; passwordHash: string | null }> {
	const [account] = await db
		.select({ id: users.id, email: users.email, passwordHash: users.passwordHash, hasSubscription })
		.from(users)
		.where(and(eq(users.email, email), isCurrentUser(at)))
	if (!account) throw new Refusal(404, "unknownEmail", "Ask your school to set up your account.")
	if (!account.hasSubscription) {
		throw new Refusal(403, "subscriptionLapsed", "Your school's subscription is not active. Ask the school office.")
	}
	return account
}

export async function signInWithPassword(deps: Deps, { email, password }: LoginBody): Promise<SignedIn> {
	const { db, clock } = deps
	const at = clock.now().toISOString()
	const account = await accountFor(db, email, at)
	await countAttempt(db, "password", account.id)
	if (!(await isPassword(password, account.passwordHash))) {
		const message = "That password is not right. Try again, or ask for a sign-in link."
		throw new Refusal(401, "wrongPassword", message, { password: message })
	}
	await forgetAttempts(db, "password", account.id)
	const session = await openSession(db, account.id, "password", at)
	return { token: session.token, user: await readMe(deps, session.id) }
}

export async function mailSignInLink(deps: Deps, email: string): Promise<void> {
	const { db, clock, mailer, log } = deps
	const account = await accountFor(db, email, clock.now().toISOString())
	await countAttempt(db, "link", account.id)
	const text = [
		"Open this link to sign in to Musterbell:",
		await createLink(deps, account, linkMinutes),
		`It works once, for ${linkMinutes} minutes. If you did not ask for it, you can ignore this message.`,
	].join("\n\n")
	await mailer.send({ to: email, subject: "Your Musterbell sign-in link", text }).catch(async (error) => {
		log.warn({ error }, "Could not mail a sign-in link")
		await forgetAttempts(db, "link", account.id)
		throw new Refusal(502, "mailFailed", "The e-mail could not be sent. Try again, or use your password.")
	})
}

export async function signInWithLink(deps: Deps, token: string): Promise<SignedIn> {
	const at = deps.clock.now().toISOString()
	const session = await transaction(deps.db, async (tx) => {
		const account = await accountFor(tx, await spendLink(tx, token, at), at)
		return openSession(tx, account.id, "link", at)
	})
	const user = await readMe(deps, session.id)
	await forgetAttempts(deps.db, "link", user.id)
	return { token: session.token, user }
}

export async function signOut({ db, live }: Deps, actor: Actor): Promise<void> {
	await db.delete(sessions).where(eq(sessions.id, actor.sessionId))
	await live.recheckAccess([actor.id])
}
