import type { Delivery } from "@musterbell/core/model/delivery"
import { and, eq, sql, type SQL } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { deliveries } from "../../db/schema/deliveries"
import { rooms } from "../../db/schema/places"
import { rounds } from "../../db/schema/rounds"
import { users } from "../../db/schema/users"
import { currentRoomId, hasDevice, isCurrentUser } from "../../db/userFacts"

const { alertId, userIds, now } = placeholders("alertId", "userIds", "now")
const { reached, takesRoll } = placeholders("reached", "takesRoll")
const isOnStaff = and(eq(users.schoolId, alerts.schoolId), isCurrentUser(now))

type DeliveryQuery = (db: Db) => { execute(values: Record<string, unknown>): Promise<Delivery[]> }

const deliveriesWhere = (condition?: SQL): DeliveryQuery =>
	prepared((db) => {
		// One look-up for each person. In a plain join, the planner takes a new alert's roll to be empty and rereads it for each.
		const isTheirs = and(eq(deliveries.alertId, alerts.id), eq(deliveries.userId, users.id))
		const delivery = db.select().from(deliveries).where(isTheirs).limit(1).as("delivery")
		return db
			.select({
				alertId: alerts.id,
				userId: users.id,
				userName: users.name,
				roomId: currentRoomId(now),
				hasDevice: hasDevice(now),
				...pick(delivery, "deliveredAt", "openedAt", "emailedAt"),
			})
			.from(alerts)
			.innerJoin(users, isOnStaff)
			.leftJoinLateral(delivery, sql`true`)
			.where(and(eq(alerts.id, alertId), condition))
	})

const ofEveryone = deliveriesWhere()
const ofSome = deliveriesWhere(isAnyOf(users.id, userIds))

/** The school's staff as they are now, or just some of them, and whether each has heard of the alert. */
export function listDeliveries(db: Db, alertId: string, now: string, userIds?: string[]): Promise<Delivery[]> {
	return (userIds ? ofSome : ofEveryone)(db).execute({ alertId, now, userIds })
}

/** Null unless the user is among the `reached`. Looking in JSON takes log time, where an array would be read through. */
const hasOpened = sql`(reached -> ${users.id}::text)::boolean`

// In the order of the table's columns. Sorted, so that two processes which write at once cannot deadlock.
const upsertDeliveries = prepared((db) =>
	db
		.insert(deliveries)
		.select(
			sql`select ${alerts.id}, ${users.id}, ${users.name}, ${rooms.id}, ${rooms.name},
					case when ${hasOpened} is not null then ${now}::timestamptz end,
					case when ${hasOpened} then ${now}::timestamptz end,
					null::timestamptz
				from ${alerts} join ${users} on ${isOnStaff}
				cross join (select ${reached}::jsonb as reached) as news
				left join lateral (select id, name from ${rooms} where id = ${currentRoomId(now)} limit 1) as rooms on true
				where ${alerts.id} = ${alertId} and (${takesRoll} or ${hasOpened} is not null)
				order by ${users.id}`,
		)
		.onConflictDoUpdate({
			target: [deliveries.alertId, deliveries.userId],
			set: {
				deliveredAt: sql`coalesce(${deliveries.deliveredAt}, excluded.delivered_at)`,
				openedAt: sql`coalesce(${deliveries.openedAt}, excluded.opened_at)`,
			},
			setWhere: sql`excluded.delivered_at is not null`,
		}),
)

export interface DeliveryNews {
	/** Records everyone who should hear of the alert. Taking it again adds only those who have joined the staff since. */
	takesRoll: boolean
	/** For each user's id, whether they have the alert open. The first time of each kind is kept. */
	reached: Map<string, boolean>
}

export async function recordDeliveries(db: Db, alertId: string, news: DeliveryNews, now: string): Promise<void> {
	await upsertDeliveries(db).execute({ ...news, alertId, now, reached: Object.fromEntries(news.reached) })
}

export function takeRoll(db: Db, alertId: string, now: string): Promise<void> {
	return recordDeliveries(db, alertId, { takesRoll: true, reached: new Map() }, now)
}

/** Finishes the round in which the timed work would take the roll of a process that died first. */
export async function noteRollTaken(db: Db, alertId: string): Promise<void> {
	await db
		.insert(rounds)
		.values({ kind: "roll", subjectId: alertId, version: 1, attempt: 0, served: [] })
		.onConflictDoNothing()
}

export function markReached(db: Db, alertId: string, reached: DeliveryNews["reached"], now: string): Promise<void> {
	return recordDeliveries(db, alertId, { takesRoll: false, reached }, now)
}
