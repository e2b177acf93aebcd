import { setTimeout as delay, setImmediate as nextTurn } from "node:timers/promises"
import type { Acknowledgement } from "@musterbell/core/contract/events"
import type { Alert } from "@musterbell/core/model/alert"
import { isDatabaseAway } from "../../db/failures"
import type { Deps } from "../../deps"
import { type DeliveryNews, listDeliveries, recordDeliveries } from "./queries"

export interface Receipts {
	/** Takes the roll of a new alert, and shows it to the office. */
	expect(alert: Pick<Alert, "id" | "schoolId">): void
	/** Someone's device has acknowledged an alert, or they have acted on it. */
	add(receipt: Acknowledgement & { schoolId: string; userId: string }): void
	/** Writes what is waiting. */
	close(): Promise<void>
}

interface Batch extends DeliveryNews {
	schoolId: string
}

const lullMs = 10
const longestGatherMs = 200
const retryMs = 1000

/** A whole school answers within the same instant, so receipts are written and published in batches. */
export function collectReceipts({ db, live, clock, log }: Pick<Deps, "db" | "live" | "clock" | "log">): Receipts {
	const waiting = new Map<string, Batch>()
	let writing: Promise<void> | null = null
	let closing = false
	let stillComing = false

	function batchFor(schoolId: string, alertId: string): Batch {
		const batch = waiting.get(schoolId + alertId) ?? { schoolId, alertId, takesRoll: false, reached: new Map() }
		waiting.set(schoolId + alertId, batch)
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
			const batches = [...waiting.values()]
			waiting.clear()
			await Promise.all(batches.map((batch) => write(batch).catch((error) => retry(batch, error))))
		}
		writing = null
	}

	async function write({ schoolId, alertId, takesRoll, reached }: Batch): Promise<void> {
		const now = clock.now().toISOString()
		await recordDeliveries(db, { alertId, takesRoll, reached }, now)
		const deliveries = await listDeliveries(db, alertId, now, takesRoll ? undefined : [...reached.keys()])
		if (deliveries.length > 0) live.publish({ name: "delivery:updated", schoolId, deliveries })
	}

	async function retry({ schoolId, alertId, takesRoll, reached }: Batch, error: unknown): Promise<void> {
		log.warn({ error, alertId }, "Could not record who was reached")
		if (closing || !isDatabaseAway(error)) return
		await delay(retryMs)
		if (takesRoll) receipts.expect({ id: alertId, schoolId })
		reached.forEach((opened, userId) => receipts.add({ schoolId, alertId, userId, opened }))
	}

	const receipts: Receipts = {
		expect(alert) {
			batchFor(alert.schoolId, alert.id).takesRoll = true
		},
		add({ schoolId, alertId, userId, opened }) {
			const { reached } = batchFor(schoolId, alertId)
			reached.set(userId, reached.get(userId) || opened)
		},
		async close() {
			closing = true
			await writing
		},
	}
	return receipts
}
