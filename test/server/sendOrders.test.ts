import { alertTypes } from "@musterbell/core/model/alert"
import { alerts } from "@musterbell/server/db/schema/alerts"
import { incidentLog } from "@musterbell/server/db/schema/incidentLog"
import { eq } from "drizzle-orm"
import fc from "fast-check"
import { expect, test } from "vitest"
import { suiteWorld } from "../harness/suiteWorld"

const world = await suiteWorld()

const act = fc.record({
	type: fc.constantFrom(...alertTypes, "end" as const),
	flag: fc.constantFrom({}, { isDrill: true }, { realEmergency: true }),
	/** How many alerts back the sender's screen is. */
	sawBack: fc.constantFrom(undefined, null, 1, 2, 3),
})
const burstsOfActs = fc.array(fc.array(act, { minLength: 1, maxLength: 4 }), { minLength: 3, maxLength: 7 })

function alertsInOrder(schoolId: string) {
	return world.db
		.select({ id: alerts.id, status: alerts.status, isDrill: alerts.isDrill, outcome: alerts.outcome })
		.from(alerts)
		.innerJoin(incidentLog, eq(incidentLog.id, alerts.id))
		.where(eq(alerts.schoolId, schoolId))
		.orderBy(incidentLog.position)
}

test("no order of sends leaves two alerts active or turns a real alert into a drill", async () => {
	const property = fc.asyncProperty(burstsOfActs, async (bursts) => {
		const { id, admin } = await world.school({ classSize: 0 })
		let history = await alertsInOrder(id)

		for (const burst of bursts) {
			const answers = await Promise.all(
				burst.flatMap(({ type, flag, sawBack }) => {
					const seenAlertId = sawBack && (history.at(-sawBack)?.id ?? null)
					if (type !== "end") return admin.trySend(type, { hazard: "other", seenAlertId, ...flag })
					return seenAlertId ? admin.post(`/alerts/${seenAlertId}/end`) : []
				}),
			)
			history = await alertsInOrder(id)

			for (const { status } of answers) expect([200, 201, 409]).toContain(status)
			history.slice(0, -1).forEach((earlier, index) => {
				expect(earlier.status).toBe("ended")
				if (!earlier.isDrill && !earlier.outcome) expect(history[index + 1].isDrill).toBe(false)
			})
		}
	})
	await fc.assert(property, { seed: 20270112, numRuns: 25 })
})
