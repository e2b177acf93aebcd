import { and, DrizzleQueryError, eq, sql } from "drizzle-orm"
import pg from "pg"
import type { Db } from "../../db/database"
import { users } from "../../db/schema/users"
import { transaction } from "../../db/transaction"
import { isCurrentUser } from "../../db/userFacts"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { alertInForce } from "../alerts/queries"
import type { Actor } from "../auth/authenticate"
import { authorise, forbidden } from "../auth/authorise"

export interface Change {
	tx: Db
	schoolId: string
	actor: Actor
	at: string
}

const lockNotAvailable = "55P03"

/**
 * A school's records change one transaction at a time, so what a change has checked still holds when it commits.
 * This is not the lock on the school's row: an alert never waits for it.
 */
export async function lockSetup(tx: Db, schoolId: string): Promise<void> {
	await tx.execute("set local lock_timeout = '3s'")
	await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`setup ${schoolId}`}, 0))`).catch((error) => {
		const cause = error instanceof DrizzleQueryError && error.cause
		if (!(cause instanceof pg.DatabaseError && cause.code === lockNotAvailable)) throw error
		throw new Refusal(409, "setupBusy", "An import is still running at this school. Try again in a moment.")
	})
	await tx.execute("set local lock_timeout = default")
}

/** Two administrators may remove each other at the same moment. The slower one is no longer an administrator. */
async function checkStillInRole({ tx, actor, at }: Change): Promise<void> {
	const isUnchanged = and(eq(users.id, actor.id), eq(users.role, actor.role), isCurrentUser(at))
	if ((await tx.$count(users, isUnchanged)) === 0) throw forbidden()
}

export async function changeSetup<Result>(
	{ db, live, clock }: Deps,
	actor: Actor,
	schoolId: string,
	work: (change: Change) => Promise<Result>,
): Promise<Result> {
	authorise(actor, "manageSchool", schoolId)
	const { result, alert } = await transaction(db, async (tx) => {
		const change = { tx, schoolId, actor, at: clock.now().toISOString() }
		await lockSetup(tx, schoolId)
		await checkStillInRole(change)
		const result = await work(change)
		return { result, alert: await alertInForce(tx, schoolId) }
	})
	// While the school is idle, devices catch up when they connect and when an alert starts.
	if (alert) live.publish({ name: "live:stale", schoolId })
	return result
}
