import type { Drill } from "@musterbell/core/model/drill"
import { and, eq, type SQL } from "drizzle-orm"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { alerts } from "../../db/schema/alerts"
import { drills } from "../../db/schema/drills"
import { found } from "../../http/refusal"
import { keptBy } from "../directory/queries"

export function isDrillOf(schoolId: string, drillId: string): SQL | undefined {
	return and(eq(drills.id, drillId), keptBy(drills, schoolId))
}

/** Earliest first. */
export function selectDrills(db: Db, condition: SQL | undefined): Promise<Drill[]> {
	return db
		.select({
			...pick(drills, "id", "schoolId", "type", "scheduledAt", "reminderMinutes", "createdBy", "version", "alertId"),
			...pick(alerts, "incidentId", "startedAt"),
		})
		.from(drills)
		.leftJoin(alerts, eq(alerts.id, drills.alertId))
		.where(condition)
		.orderBy(drills.scheduledAt, drills.id)
}

export async function readDrill(db: Db, drillId: string): Promise<Drill> {
	return found(await selectDrills(db, eq(drills.id, drillId)))
}
