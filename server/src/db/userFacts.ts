import { type Placeholder, sql, type SQL } from "drizzle-orm"
import { alerts } from "./schema/alerts"
import { schools } from "./schema/schools"
import { sessions } from "./schema/sessions"
import { users } from "./schema/users"

// Pieces of SQL about the row of `users` or `sessions` in the query around them.

type Now = string | Placeholder

/** Neither removed nor past their end date. */
export function isCurrentUser(now: Now): SQL<boolean> {
	return sql`(${users.archivedAt} is null and coalesce(${users.accessEndsAt} > ${now}, true))`
}

export function currentRoomId(now: Now): SQL<string | null> {
	return sql`coalesce(case when ${users.chosenRoomUntil} > ${now} then ${users.chosenRoomId} end, ${users.homeRoomId})`
}

/** Long enough to outlast a summer holiday. */
export function isOpenSession(now: Now): SQL<boolean> {
	return sql`(${sessions.lastUsedAt} > ${now}::timestamptz - interval '120 days')`
}

export function hasDevice(now: Now): SQL<boolean> {
	const device = sql`${sessions.userId} = ${users.id} and ${sessions.pushToken} is not null and ${isOpenSession(now)}`
	return sql`exists (select from ${sessions} where ${device})`
}

const isTheirs = sql`(${schools.id} = ${users.schoolId}
	or ${schools.districtId} = case when ${users.schoolId} is null then ${users.districtId} end)`
const isInAlert = sql`exists (select from ${alerts} where ${alerts.schoolId} = ${schools.id} and ${alerts.status} = 'active')`
const subscribes = sql`${schools.subscriptionActive}`

export const hasSubscription: SQL<boolean> = sql`exists (select from ${schools} where ${isTheirs} and ${subscribes})`

/** A school whose subscription has lapsed keeps working until its alert ends. */
export const servedSchoolIds: SQL<string[]> = sql`array(
	select id from ${schools} where ${isTheirs} and (${subscribes} or ${isInAlert}) order by id)`
