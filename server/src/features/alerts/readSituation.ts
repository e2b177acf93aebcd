import type { SendAlertBody, SendAnswer } from "@musterbell/core/contract/alerts"
import type { Alert } from "@musterbell/core/model/alert"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { incidentLog } from "../../db/schema/incidentLog"
import type { LockedSchool } from "../incidents/locks"

interface Situation {
	inForce: Alert | null
	seen: Alert | null
	/** Set if this very send was accepted before. */
	earlierAnswer: SendAnswer | null
}

const alertsConcerned = prepared((db) => {
	const { schoolId, sendId, latestId, seenId } = placeholders("schoolId", "sendId", "latestId", "seenId")
	const earlierId = db.select({ id: incidentLog.alertId }).from(incidentLog).where(eq(incidentLog.id, sendId))
	return db
		.select({ alert: alerts, logged: incidentLog.event })
		.from(alerts)
		.leftJoin(incidentLog, and(eq(incidentLog.id, sendId), eq(incidentLog.alertId, alerts.id)))
		.where(and(eq(alerts.schoolId, schoolId), sql`${alerts.id} in (${latestId}, ${seenId}, ${earlierId})`))
})

export async function readSituation(tx: Db, school: LockedSchool, send: SendAlertBody): Promise<Situation> {
	const ids = { schoolId: school.id, sendId: send.id, latestId: school.latestAlertId, seenId: send.seenAlertId ?? null }
	const situation: Situation = { inForce: null, seen: null, earlierAnswer: null }
	for (const { alert, logged } of await alertsConcerned(tx).execute(ids)) {
		if (alert.status === "active") situation.inForce = alert
		if (alert.id === send.seenAlertId) situation.seen = alert
		if (logged?.kind === "alertSent") situation.earlierAnswer = { outcome: logged.outcome, alert, seq: school.seq }
	}
	// A caller who does not say what they saw is taken to have seen the alert in force.
	return send.seenAlertId === undefined ? { ...situation, seen: situation.inForce } : situation
}
