import type { Alert } from "@musterbell/core/model/alert"
import { eq, getTableColumns, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { incidents } from "../../db/schema/incidents"
import { schools } from "../../db/schema/schools"
import { found } from "../../http/refusal"

// Each of these needs `lockSchool` first.

const given = placeholders(...(Object.keys(getTableColumns(alerts)) as (keyof Alert)[]))
const isItsSchool = eq(schools.id, given.schoolId)
const nextSeq = { seq: sql`${schools.seq} + 1`, latestAlertId: sql`${given.id}` }

const seqUpdate = prepared((db) => db.update(schools).set(nextSeq).where(isItsSchool).returning({ seq: schools.seq }))

/** Records that the school's alert has changed or ended. Returns the school's new `seq`. */
export async function raiseSeq(tx: Db, alert: Alert): Promise<number> {
	return found(await seqUpdate(tx).execute({ ...alert })).seq
}

// One statement, since every round trip here comes before the alarm.
const alertInsert = prepared((db) => {
	const { incidentId: id, schoolId, isDrill, startedAt } = given
	const incident = db.insert(incidents).values({ id, schoolId, isDrill, startedAt }).onConflictDoNothing()
	return db
		.with(db.$with("incident").as(incident), db.$with("alert").as(db.insert(alerts).values(given)))
		.update(schools)
		.set(nextSeq)
		.where(isItsSchool)
		.returning({ seq: schools.seq })
})

/** Starts the alert's incident too, if that is new. Returns the school's new `seq`. */
export async function insertAlert(tx: Db, alert: Alert): Promise<number> {
	return found(await alertInsert(tx).execute({ ...alert })).seq
}

export async function updateAlert(tx: Db, alert: Alert, changes: Partial<Alert>): Promise<Alert> {
	return found(await tx.update(alerts).set(changes).where(eq(alerts.id, alert.id)).returning())
}
