import type { LoggedDrill, RollEntry } from "@musterbell/core/model/report"
import { and, eq, min, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import type { Db } from "../../db/database"
import { alerts } from "../../db/schema/alerts"
import { deliveries } from "../../db/schema/deliveries"
import { incidentLog } from "../../db/schema/incidentLog"
import { incidents } from "../../db/schema/incidents"
import { showsAwareness } from "../incidents/showsAwareness"

/** When each person first acted during an incident, as the table `acts`. */
function firstActs(incidentId: string | SQLWrapper): SQL {
	return sql`(
		select ${incidentLog.actorId}, min(${incidentLog.at}) from ${incidentLog}
		where ${and(eq(incidentLog.incidentId, incidentId), showsAwareness)} group by 1) as acts (user_id, at)`
}

const isTheirAct = eq(sql`acts.user_id`, deliveries.userId)
const reachedAt = sql`least(${deliveries.deliveredAt}, acts.at)`

/** One entry for each person, however many alerts the incident had. */
export function readRoll(db: Db, incidentId: string): Promise<RollEntry[]> {
	const atStart = <Value>(column: SQLWrapper): SQL<Value> => sql`(array_agg(${column} order by ${alerts.startedAt}))[1]`
	return db
		.select({
			userId: deliveries.userId,
			userName: atStart<string>(deliveries.userName),
			roomId: atStart<string | null>(deliveries.roomId),
			roomName: atStart<string | null>(deliveries.roomName),
			reachedAt: sql`min(${reachedAt})`.mapWith(deliveries.deliveredAt),
			emailedAt: min(deliveries.emailedAt),
		})
		.from(alerts)
		.innerJoin(deliveries, eq(deliveries.alertId, alerts.id))
		.leftJoin(firstActs(incidentId), isTheirAct)
		.where(eq(alerts.incidentId, incidentId))
		.groupBy(deliveries.userId)
		.orderBy(deliveries.userId)
}

/** For the row of `incidents` in the query around it: how many are on its roll, and were reached by its end. */
export function rollCount(db: Db): SQL<LoggedDrill["staff"]> {
	const people = sql`count(distinct ${deliveries.userId})`
	const reached = sql`${people} filter (where ${reachedAt} <= ${incidents.endedAt})`
	const counts = db
		.select({ counts: sql`json_build_object('total', ${people}, 'reached', ${reached})` })
		.from(alerts)
		.innerJoin(deliveries, eq(deliveries.alertId, alerts.id))
		.leftJoin(firstActs(incidents.id), isTheirAct)
		.where(eq(alerts.incidentId, incidents.id))
	return sql`${counts}`
}
