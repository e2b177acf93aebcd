import { getTableName } from "drizzle-orm"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import type { Pooled } from "../../db/database"
import { asQueryFailure } from "../../db/failures"
import { rateLimits } from "../../db/schema/sessions"
import { Refusal } from "../../http/refusal"

const windowSeconds = 15 * 60

/** Counted by account, since a whole school shares one address. Each way in leaves the other open. */
const limits = {
	password: { points: 10, advice: "Too many wrong passwords. Ask for a sign-in link, or try again" },
	link: { points: 5, advice: "Several links were just sent. Use the newest, or ask again" },
}

type Attempt = keyof typeof limits

function limiter(db: Pooled, attempt: Attempt): RateLimiterPostgres {
	return new RateLimiterPostgres({
		storeClient: db.$client,
		storeType: "pool",
		tableName: getTableName(rateLimits),
		tableCreated: true,
		clearExpiredByTimeout: false,
		keyPrefix: attempt,
		points: limits[attempt].points,
		duration: windowSeconds,
	})
}

export async function countAttempt(db: Pooled, attempt: Attempt, userId: string): Promise<void> {
	await limiter(db, attempt)
		.consume(userId)
		.catch((rejection: Error | RateLimiterRes) => {
			if (!(rejection instanceof RateLimiterRes)) asQueryFailure(rejection)
			const minutes = Math.ceil(rejection.msBeforeNext / 60_000)
			throw new Refusal(429, "tooManyAttempts", `${limits[attempt].advice} in ${minutes} min.`)
		})
}

export async function forgetAttempts(db: Pooled, attempt: Attempt, userId: string): Promise<void> {
	await limiter(db, attempt).delete(userId).catch(asQueryFailure)
}
