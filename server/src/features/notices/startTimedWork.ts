import { setTimeout as delay } from "node:timers/promises"
import type { LiveEvent } from "@musterbell/core/contract/events"
import pLimit from "p-limit"
import { kindsWithoutPush, pushKinds, type Round } from "../../db/schema/rounds"
import type { Deps } from "../../deps"
import type { PushSender } from "../../ports/pushSender"
import { repeat, type Repeating } from "../../repeat"
import { attemptRound } from "./attemptRound"
import { socketsFirstMs } from "./dueRounds"
import { claimRounds } from "./leases"

/** What is still on its way after this is left to its lease, and another process sends it again. */
const stopPatienceMs = 2000

/** Once a second, claims and sends the pushes and e-mails that the records call for. Any number of processes may. */
export function startTimedWork(deps: Deps, pushSender: PushSender | null): Repeating {
	const { db, live, clock, log } = deps
	const kinds = pushSender ? [...pushKinds, ...kindsWithoutPush] : kindsWithoutPush
	const stopping = new AbortController()
	const timedDeps = { ...deps, pushSender, inTurn: pLimit(2) }
	const shared = { mailConnection: pLimit(40), stopping: stopping.signal }
	const underWay = new Map<Round, Promise<void>>()

	async function tick(): Promise<void> {
		for (const round of await claimRounds(db, kinds, [...underWay.keys()], clock.now().toISOString())) {
			const attempt = attemptRound(timedDeps, round, shared)
				.catch((error) => log.warn({ error }, "Could not record what was sent"))
				.finally(() => underWay.delete(round))
			underWay.set(round, attempt)
		}
	}

	const ticking = repeat(1000, tick, log)
	// Events only save the wait for the next tick: nothing is lost without them.
	live.onPublish((event) => {
		if (event.name === "alert:started") setTimeout(ticking.wake, socketsFirstMs)
		else if (makesWorkDue(event)) ticking.wake()
	})

	return {
		wake: ticking.wake,
		async stop() {
			await ticking.stop()
			stopping.abort()
			await Promise.race([Promise.all(underWay.values()), delay(stopPatienceMs, undefined, { ref: false })])
		},
	}
}

function makesWorkDue(event: LiveEvent): boolean {
	if (event.name === "attendance:marked") return event.entries.some(({ status }) => status === "missing")
	return event.name === "alert:ended" || event.name === "help:opened" || event.name === "drill:changed"
}
