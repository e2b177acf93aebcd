import { setTimeout as delay } from "node:timers/promises"
import pLimit, { type LimitFunction } from "p-limit"
import { isDatabaseAway } from "../../db/failures"
import type { Round } from "../../db/schema/rounds"
import { repeat } from "../../repeat"
import type { Errand, TimedDeps } from "./errand"
import { errandsOf } from "./errandsOf"
import { releaseLease, renewLease } from "./leases"

/** Each round has its own allowance, so one that hangs holds up no other notice and no other school. */
const atOnce = { push: 2000, mail: 10 }

interface Shared {
	/** A mail server takes only so many connections from one sender. */
	mailConnection: LimitFunction
	stopping: AbortSignal
}

/** One try at a claimed round: list its errands, run those not yet done, and give the lease back. */
export async function attemptRound(deps: TimedDeps, round: Round, { mailConnection, stopping }: Shared): Promise<void> {
	const { db, clock, log, inTurn } = deps
	const failures: unknown[] = []
	let isWanted = true
	let isCutShort = false

	async function run({ to, send }: Errand): Promise<void> {
		isCutShort ||= !isWanted || stopping.aborted
		if (isCutShort) return
		await send().then(
			() => round.served.push(to),
			(error) => failures.push(error),
		)
	}

	async function runAll(errands: Errand[]): Promise<void> {
		const served = new Set(round.served)
		const [push, mail] = [pLimit(atOnce.push), pLimit(atOnce.mail)]
		const queue = (errand: Errand): Promise<void> =>
			errand.by === "push" ? push(run, errand) : mail(() => mailConnection(run, errand))
		await Promise.all(errands.filter(({ to }) => !served.has(to)).map(queue))
	}

	async function keepLease(): Promise<void> {
		isWanted = await renewLease(db, round, clock.now().toISOString())
	}

	const renewing = repeat(1000, keepLease, log)
	await inTurn(() => errandsOf[round.kind](deps, round)).then(runAll, (error) => failures.push(error))
	await renewing.stop()

	if (failures.length > 0) {
		const { kind, subjectId, attempt } = round
		log.warn({ error: failures[0], failed: failures.length, kind, subjectId, attempt }, "Could not send a notice")
	}
	await outlastOutage(() => releaseLease(db, round, failures.length === 0 && !isCutShort), stopping)
}

/** Giving up would have everything sent again once the database is back. */
async function outlastOutage(write: () => Promise<void>, stopping: AbortSignal): Promise<void> {
	try {
		await write()
	} catch (error) {
		if (!isDatabaseAway(error)) throw error
		await delay(1000, undefined, { signal: stopping })
		await outlastOutage(write, stopping)
	}
}
