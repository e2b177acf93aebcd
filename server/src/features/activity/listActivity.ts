import { type PageQuery, pageSize } from "@musterbell/core/contract/paging"
import type { Activity } from "@musterbell/core/model/activity"
import { and, desc, eq, ne, sql } from "drizzle-orm"
import { unionAll } from "drizzle-orm/pg-core"
import { isOlderThan } from "../../db/paging"
import { pick } from "../../db/pick"
import { alerts } from "../../db/schema/alerts"
import { deliveries } from "../../db/schema/deliveries"
import { incidentLog } from "../../db/schema/incidentLog"
import { schools } from "../../db/schema/schools"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"

const ofAlert = {
	alertId: sql<string>`${alerts.id}`.as("alert_id"),
	...pick(alerts, "type", "isDrill", "schoolName"),
	timeZone: schools.timeZone,
}

export async function listActivity({ db }: Deps, actor: Actor, page: PageQuery): Promise<Activity[]> {
	const ownActs = db
		.select({
			...pick(incidentLog, "id", "at"),
			event: sql<Activity["event"]>`${incidentLog.event}`,
			roomName: incidentLog.roomName,
			...ofAlert,
		})
		.from(incidentLog)
		.innerJoin(alerts, eq(alerts.id, incidentLog.alertId))
		.innerJoin(schools, eq(schools.id, alerts.schoolId))
		.where(and(eq(incidentLog.actorId, actor.id), isOlderThan(incidentLog.at, incidentLog.id, page)))
		.orderBy(desc(incidentLog.at), desc(incidentLog.id))
		.limit(pageSize)

	const { alertId, userId, deliveredAt, roomName } = deliveries
	const alertsHeard = db
		.select({
			id: alertId,
			at: sql`${deliveredAt}`.mapWith(incidentLog.at),
			event: sql<Activity["event"]>`jsonb_build_object('kind', 'tookPart')`,
			roomName,
			...ofAlert,
		})
		.from(deliveries)
		.innerJoin(alerts, eq(alerts.id, alertId))
		.innerJoin(schools, eq(schools.id, alerts.schoolId))
		.where(and(eq(userId, actor.id), ne(alerts.senderId, actor.id), isOlderThan(deliveredAt, alertId, page)))
		.orderBy(desc(deliveredAt), desc(alertId))
		.limit(pageSize)

	return unionAll(ownActs, alertsHeard)
		.orderBy(sql`at desc, id desc`)
		.limit(pageSize)
}
