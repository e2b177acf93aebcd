import { and, eq, sql, type SQL } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { type Round, rounds } from "../../db/schema/rounds"
import { dueRounds } from "./dueRounds"

const longestPauseSeconds = 60

const given = placeholders("kinds", "heldLeaseIds", "kind", "subjectId", "version", "leaseId", "served", "pauseSeconds")

/** Leases go by the database's clock, the one that all processes share. */
const leaseEnd = sql`now() + interval '5 seconds'`
const isDueRound = sql`(${rounds.kind}, ${rounds.subjectId}, ${rounds.version}) = (due.kind, due.subject_id, due.version)`
const isFree = sql`(${rounds.freeAt} <= now() and (${isAnyOf(rounds.leaseId, given.heldLeaseIds)}) is not true)`

// In the order of the table's columns. Sorted, so that two processes which claim at once cannot deadlock.
const claim = prepared((db) =>
	db
		.insert(rounds)
		.select(
			sql`select due.*, 1, gen_random_uuid(), ${leaseEnd}, '{}'::uuid[] from ${dueRounds}
				where due.kind = any(${given.kinds}::text[])
					and coalesce((select ${isFree} is true from ${rounds} where ${isDueRound}), true)
				order by due.kind, due.subject_id`,
		)
		.onConflictDoUpdate({
			target: [rounds.kind, rounds.subjectId, rounds.version],
			set: { attempt: sql`${rounds.attempt} + 1`, leaseId: sql`excluded.lease_id`, freeAt: leaseEnd },
			setWhere: isFree,
		})
		.returning(),
)

/** Takes a lease on every round of these kinds that is due and free. `held` are those that the caller is still at. */
export function claimRounds(db: Db, kinds: readonly Round["kind"][], held: Round[], now: string): Promise<Round[]> {
	return claim(db).execute({ kinds, heldLeaseIds: held.map(({ leaseId }) => leaseId), now })
}

const isHeld = and(
	eq(rounds.kind, given.kind),
	eq(rounds.subjectId, given.subjectId),
	eq(rounds.leaseId, given.leaseId),
)
const served: SQL = sql`${given.served}::uuid[]`

const renew = prepared((db) => db.update(rounds).set({ freeAt: leaseEnd, served }).where(isHeld))

const findDue = prepared((db) =>
	db
		.select({ kind: sql`due.kind` })
		.from(dueRounds)
		.where(sql`(due.kind, due.subject_id, due.version) = (${given.kind}, ${given.subjectId}, ${given.version})`),
)

/** Saves how far a round has got. False if it should stop: it is no longer due, or another process has taken it over. */
export async function renewLease(db: Db, round: Round, now: string): Promise<boolean> {
	const { rowCount } = await renew(db).execute(round)
	return rowCount === 1 && (await findDue(db).execute({ ...round, now })).length > 0
}

const release = prepared((db) =>
	db
		.update(rounds)
		.set({ leaseId: null, freeAt: sql`now() + make_interval(secs => ${given.pauseSeconds})`, served })
		.where(isHeld),
)

/** An unfinished round is free again after a pause that grows by a second with each attempt. */
export async function releaseLease(db: Db, round: Round, isFinished: boolean): Promise<void> {
	const pauseSeconds = Math.min(round.attempt - 1, longestPauseSeconds)
	await release(db).execute(isFinished ? { ...round, served: [], pauseSeconds: null } : { ...round, pauseSeconds })
}
