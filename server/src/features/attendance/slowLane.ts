import { setTimeout as delay } from "node:timers/promises"
import pLimit from "p-limit"
import type { Deps } from "../../deps"

/**
 * A whole school sends attendance in the same second. If all of it ran at once, each round trip of an alert or a call
 * for help would queue behind it.
 */
export const inSlowLane = pLimit(3)

const glanceMs = 2
const longestWaitMs = 100

/** Leaves the process to an alert that it is sending. The wait has an end, since that send may be stuck. */
export async function giveWayToAlerts({ alertDb: { $client: pool } }: Deps): Promise<void> {
	for (let waited = 0; pool.idleCount < pool.totalCount && waited < longestWaitMs; waited += glanceMs) {
		await delay(glanceMs)
	}
}
