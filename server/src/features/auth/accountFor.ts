import { and, eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { users } from "../../db/schema/users"
import { hasSubscription, isCurrentUser } from "../../db/userFacts"
import { Refusal } from "../../http/refusal"

/** Refuses an address that may not sign in, whichever way it tries. */
export async function accountFor(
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
