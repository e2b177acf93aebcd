import { and, isNull } from "drizzle-orm"
import type { Db } from "../../db/database"
import { drills } from "../../db/schema/drills"
import { isDrillOf } from "./queries"

/** Marks a scheduled drill as run by this alert. Null if it has been deleted or run since the sender saw it. */
export async function linkDrill(tx: Db, schoolId: string, drillId: string, alertId: string): Promise<string | null> {
	const [drill] = await tx
		.update(drills)
		.set({ alertId })
		.where(and(isDrillOf(schoolId, drillId), isNull(drills.alertId)))
		.returning({ id: drills.id })
	return drill?.id ?? null
}
