import type { LoginBody, SignedIn } from "@musterbell/core/contract/auth"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { readMe } from "../me/readMe"
import { accountFor } from "./accountFor"
import { countAttempt, forgetAttempts } from "./attempts"
import { spendLink } from "./links"
import { isPassword } from "./passwords"
import { openSession } from "./sessions"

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
