import type { Alert, EndOutcome } from "@musterbell/core/model/alert"
import { eq, getTableColumns, sql, type WithSubquery } from "drizzle-orm"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { incidents } from "../../db/schema/incidents"
import { schools } from "../../db/schema/schools"
import { found } from "../../http/refusal"
import { rosterAtEnd } from "../incidents/rosterAtEnd"

export interface LockedSchool {
	id: string
	name: string
	seq: number
	latestAlertId: string | null
	directoryVersion: number
}

const { schoolId, alertId } = placeholders("schoolId", "alertId")

const alertById = prepared((db) => db.select().from(alerts).where(eq(alerts.id, alertId)))

export async function readAlert(db: Db, id: string): Promise<Alert> {
	return found(await alertById(db).execute({ alertId: id }))
}

// Not FOR UPDATE, which would also wait for every insert that refers to the school.
const schoolLock = prepared((db) =>
	db
		.select(pick(schools, "id", "name", "seq", "latestAlertId", "directoryVersion"))
		.from(schools)
		.where(eq(schools.id, schoolId))
		.for("no key update"),
)

/** Whatever starts, changes or ends an alert holds this first, so such things happen one at a time in a school. */
export async function lockSchool(tx: Db, id: string): Promise<LockedSchool> {
	return found(await schoolLock(tx).execute({ schoolId: id }))
}

/** A statement that makes these writes, and records that the school's alert has started, changed or ended. */
function raisingSeq(writes: (db: Db) => WithSubquery[]): (tx: Db, alert: Alert) => Promise<number> {
	const statement = prepared((db) =>
		db
			.with(...writes(db))
			.update(schools)
			.set({ seq: sql`${schools.seq} + 1`, latestAlertId: sql`${sql.placeholder("id")}` })
			.where(eq(schools.id, schoolId))
			.returning({ seq: schools.seq }),
	)
	return async (tx, alert) => found(await statement(tx).execute({ ...alert })).seq
}

export const raiseSeq = raisingSeq(() => [])

const given = placeholders(...(Object.keys(getTableColumns(alerts)) as (keyof Alert)[]))

/** Starts the alert's incident too, if that is new. Returns the school's new `seq`. */
export const insertAlert = raisingSeq((db) => [
	db
		.$with("incident")
		.as(
			db
				.insert(incidents)
				.values({ id: given.incidentId, schoolId, isDrill: given.isDrill, startedAt: given.startedAt })
				.onConflictDoNothing(),
		),
	db.$with("alert").as(db.insert(alerts).values(given)),
])

export async function updateAlert(tx: Db, alert: Alert, changes: Partial<Alert>): Promise<Alert> {
	return found(await tx.update(alerts).set(changes).where(eq(alerts.id, alert.id)).returning())
}

/** With no outcome, it is a drill that a real alert broke. */
export async function endIncident(tx: Db, inForce: Alert, outcome: EndOutcome | null, at: string): Promise<Alert> {
	await tx
		.update(incidents)
		.set({ endedAt: at, outcome, ...rosterAtEnd(inForce) })
		.where(eq(incidents.id, inForce.incidentId))
	return updateAlert(tx, inForce, { status: "ended", endedAt: at, outcome })
}
