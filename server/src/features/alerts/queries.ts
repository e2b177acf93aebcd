import type { Alert } from "@musterbell/core/model/alert"
import { desc, eq } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { schools } from "../../db/schema/schools"
import { found } from "../../http/refusal"

const { alertId, incidentId, schoolIds } = placeholders("alertId", "incidentId", "schoolIds")

const alertById = prepared((db) => db.select().from(alerts).where(eq(alerts.id, alertId)))

export async function readAlert(db: Db, id: string): Promise<Alert> {
	return found(await alertById(db).execute({ alertId: id }))
}

/** Each school's alert in force or, while it is idle, the one that ended last. */
export const latestAlerts = prepared((db) =>
	db
		.select({ schoolId: schools.id, ...pick(schools, "seq", "directoryVersion"), alert: alerts })
		.from(schools)
		.leftJoin(alerts, eq(alerts.id, schools.latestAlertId))
		.where(isAnyOf(schools.id, schoolIds)),
)

export async function alertInForce(db: Db, schoolId: string): Promise<Alert | null> {
	const [school] = await latestAlerts(db).execute({ schoolIds: [schoolId] })
	return school?.alert?.status === "active" ? school.alert : null
}

/** The alert in force has no end, and a null sorts first. */
export const newestAlertFirst = [desc(alerts.endedAt), desc(alerts.startedAt)]

const newestAlert = prepared((db) =>
	db
		.select()
		.from(alerts)
		.where(eq(alerts.incidentId, incidentId))
		.orderBy(...newestAlertFirst)
		.limit(1),
)

/** The incident's alert in force or, once it is over, its last. */
export async function readNewestAlert(db: Db, incidentId: string): Promise<Alert> {
	return found(await newestAlert(db).execute({ incidentId }))
}
