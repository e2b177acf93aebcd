import type { Alert } from "@musterbell/core/model/alert"
import { isReached } from "@musterbell/core/model/delivery"
import { rolesChasedFor } from "@musterbell/core/rules/chase"
import { and, eq, inArray, min } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { deliveries } from "../../db/schema/deliveries"
import { incidentLog } from "../../db/schema/incidentLog"
import { users } from "../../db/schema/users"
import type { Deps } from "../../deps"
import { publishDeliveries } from "../deliveries/publishDeliveries"
import { listDeliveries, markReached, takeRoll } from "../deliveries/queries"
import { showsAwareness } from "../incidents/showsAwareness"

interface Chased {
	id: string
	email: string
	emailedAt: string | null
}

/** When each person first acted on an alert. A reply, a mark or a send is logged in the transaction that stores it. */
export async function firstActs(db: Db, alert: Alert): Promise<Map<string, string | null>> {
	const acts = await db
		.select({ userId: incidentLog.actorId, at: min(incidentLog.at) })
		.from(incidentLog)
		.where(and(eq(incidentLog.incidentId, alert.incidentId), eq(incidentLog.alertId, alert.id), showsAwareness))
		.groupBy(incidentLog.actorId)
	return new Map(acts.map(({ userId, at }) => [userId, at]))
}

/** The roll and the receipts wait in memory for a moment, so a killed process may have lost some. They are mended first. */
async function findUnreached(deps: Deps, alert: Alert): Promise<string[]> {
	const { db, clock } = deps
	const now = clock.now().toISOString()
	await takeRoll(db, alert.id, now)
	const silent = (await listDeliveries(db, alert.id, now)).filter((delivery) => !isReached(delivery))
	const acted = await firstActs(db, alert)

	for (const { userId } of silent) {
		const actedAt = acted.get(userId)
		if (!actedAt) continue
		await markReached(db, alert.id, new Map([[userId, true]]), actedAt)
		await publishDeliveries(deps, [userId])
	}
	return silent.map(({ userId }) => userId).filter((userId) => !acted.has(userId))
}

export async function listChased(deps: Deps, alert: Alert): Promise<Chased[]> {
	if (alert.status === "ended") return []
	const unreached = await findUnreached(deps, alert)
	return deps.db
		.select({ id: users.id, email: users.email, emailedAt: deliveries.emailedAt })
		.from(users)
		.innerJoin(deliveries, and(eq(deliveries.alertId, alert.id), eq(deliveries.userId, users.id)))
		.where(and(isAnyOf(users.id, unreached), inArray(users.role, rolesChasedFor(alert.type))))
}
