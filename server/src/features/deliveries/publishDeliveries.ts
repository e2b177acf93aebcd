import { and, eq } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import { pick } from "../../db/pick"
import { alerts } from "../../db/schema/alerts"
import { users } from "../../db/schema/users"
import type { Deps } from "../../deps"
import { listDeliveries } from "./queries"

/** During an alert, tells the office that these people's name, room or device has changed. */
export async function publishDeliveries({ db, live, clock }: Deps, userIds: string[]): Promise<void> {
	const inForce = await db
		.selectDistinct(pick(alerts, "id", "schoolId"))
		.from(users)
		.innerJoin(alerts, and(eq(alerts.schoolId, users.schoolId), eq(alerts.status, "active")))
		.where(isAnyOf(users.id, userIds))
	for (const { id, schoolId } of inForce) {
		const deliveries = await listDeliveries(db, id, clock.now().toISOString(), userIds)
		live.publish({ name: "delivery:updated", schoolId, deliveries })
	}
}
