import { setTimeout as delay, setImmediate as nextTurn } from "node:timers/promises"
import type { Alert } from "@musterbell/core/model/alert"
import { isDatabaseAway } from "../../db/failures"
import type { Deps } from "../../deps"
import { type DeliveryNews, listDeliveries, noteRollTaken, recordDeliveries } from "./queries"

type AlertAddress = Pick<Alert, "id" | "schoolId">

export interface Receipts {
	/** Records everyone who should hear of a new alert, and shows them to the office. */
	takeRoll(alert: AlertAddress): void
	/** Someone's device says that it has the alert. */
	acknowledged(userId: string, alert: AlertAddress, opened: boolean): void
	/** Whoever acts on an alert has opened it, whatever their device has said. */
	acted(actor: { id: string }, alert: AlertAddress): void
	/** Writes what is waiting. */
	close(): Promise<void>
}

interface Batch extends DeliveryNews {
	alert: AlertAddress
}

const lullMs = 10
const longestGatherMs = 200
const retryMs = 1000

/** A whole school answers within the same instant, so receipts are written and published in batches. */
export function collectReceipts(deps: Pick<Deps, "db" | "lanes" | "live" | "clock" | "log">): Receipts {
	const { db, lanes, live, clock, log } = deps
	const waiting = new Map<string, Batch>()
	let writing: Promise<void> | null = null
	let closing = false
	let stillComing = false

	function batchFor(alert: AlertAddress): Batch {
		// A device may name any alert, so the school is part of the key.
		const key = alert.schoolId + alert.id
		const batch = waiting.get(key) ?? { alert, takesRoll: false, reached: new Map() }
		waiting.set(key, batch)
		stillComing = true
		writing ??= writeUntilEmpty()
		return batch
	}

	async function untilLull(): Promise<void> {
		const deadline = performance.now() + longestGatherMs
		while (stillComing && performance.now() < deadline) {
			stillComing = false
			await delay(lullMs)
			// After a long fan-out, the timer is due before the sockets have been read.
			await nextTurn()
		}
	}

	async function writeUntilEmpty(): Promise<void> {
		while (waiting.size > 0) {
			await untilLull()
			await lanes.giveWay()
			const batches = [...waiting.values()]
			waiting.clear()
			await Promise.all(batches.map((batch) => write(batch).catch((error) => retry(batch, error))))
		}
		writing = null
	}

	async function write({ alert, takesRoll, reached }: Batch): Promise<void> {
		const now = clock.now().toISOString()
		await recordDeliveries(db, alert.id, { takesRoll, reached }, now)
		const deliveries = await listDeliveries(db, alert.id, now, takesRoll ? undefined : [...reached.keys()])
		if (deliveries.length > 0) live.publish({ name: "delivery:updated", schoolId: alert.schoolId, deliveries })
		if (takesRoll) await noteRollTaken(db, alert.id)
	}

	async function retry({ alert, takesRoll, reached }: Batch, error: unknown): Promise<void> {
		log.warn({ error, alertId: alert.id }, "Could not record who was reached")
		if (closing || !isDatabaseAway(error)) return
		await delay(retryMs)
		if (takesRoll) receipts.takeRoll(alert)
		reached.forEach((opened, userId) => receipts.acknowledged(userId, alert, opened))
	}

	const receipts: Receipts = {
		takeRoll(alert) {
			batchFor(alert).takesRoll = true
		},
		acknowledged(userId, alert, opened) {
			const { reached } = batchFor(alert)
			reached.set(userId, reached.get(userId) || opened)
		},
		acted: (actor, alert) => receipts.acknowledged(actor.id, alert, true),
		async close() {
			closing = true
			await writing
		},
	}
	return receipts
}
