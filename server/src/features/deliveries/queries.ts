import type { Delivery } from "@musterbell/core/model/delivery"
import { and, eq, sql, type SQL } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { deliveries } from "../../db/schema/deliveries"
import { rooms } from "../../db/schema/places"
import { users } from "../../db/schema/users"
import { currentRoomId, hasDevice, isCurrentUser } from "../../db/userFacts"

const { alertId, userIds, openerIds, now } = placeholders("alertId", "userIds", "openerIds", "now")
const isOnStaff = and(eq(users.schoolId, alerts.schoolId), isCurrentUser(now))

type DeliveryQuery = (db: Db) => { execute(values: Record<string, unknown>): Promise<Delivery[]> }

const deliveriesWhere = (condition?: SQL): DeliveryQuery =>
	prepared((db) =>
		db
			.select({
				alertId: alerts.id,
				userId: users.id,
				userName: users.name,
				roomId: currentRoomId(now),
				hasDevice: hasDevice(now),
				...pick(deliveries, "deliveredAt", "openedAt", "emailedAt"),
			})
			.from(alerts)
			.innerJoin(users, isOnStaff)
			.leftJoin(deliveries, and(eq(deliveries.alertId, alerts.id), eq(deliveries.userId, users.id)))
			.where(and(eq(alerts.id, alertId), condition)),
	)

const ofEveryone = deliveriesWhere()
const ofSome = deliveriesWhere(isAnyOf(users.id, userIds))

/** The school's staff as they are now, or just some of them, and whether each has heard of the alert. */
export function listDeliveries(db: Db, alertId: string, now: string, userIds?: string[]): Promise<Delivery[]> {
	return (userIds ? ofSome : ofEveryone)(db).execute({ alertId, now, userIds })
}

/** In the order of the table's columns. Sorted, so that two processes which write at once cannot deadlock. */
const roll = (deliveredAt: SQL, openedAt: SQL, condition?: SQL): SQL => sql`
	select ${alerts.id}, ${users.id}, ${users.name}, ${rooms.id}, ${rooms.name},
		${deliveredAt}::timestamptz, ${openedAt}::timestamptz, null::timestamptz
	from ${alerts} join ${users} on ${isOnStaff} left join ${rooms} on ${rooms.id} = ${currentRoomId(now)}
	where ${and(eq(alerts.id, alertId), condition)} order by ${users.id}`

const insertRoll = prepared((db) =>
	db
		.insert(deliveries)
		.select(roll(sql`null`, sql`null`))
		.onConflictDoNothing(),
)

/** Records who should hear of an alert. Taking it again adds only those who have joined the staff since. */
export async function takeRoll(db: Db, alertId: string, now: string): Promise<void> {
	await insertRoll(db).execute({ alertId, now })
}

const upsertReached = prepared((db) =>
	db
		.insert(deliveries)
		.select(
			roll(sql`${now}`, sql`(case when ${isAnyOf(users.id, openerIds)} then ${now} end)`, isAnyOf(users.id, userIds)),
		)
		.onConflictDoUpdate({
			target: [deliveries.alertId, deliveries.userId],
			set: {
				deliveredAt: sql`coalesce(${deliveries.deliveredAt}, excluded.delivered_at)`,
				openedAt: sql`coalesce(${deliveries.openedAt}, excluded.opened_at)`,
			},
		}),
)

/** `reached` tells, for each user's id, whether they have the alert open. The first time of each kind is kept. */
export async function markReached(db: Db, alertId: string, reached: Map<string, boolean>, now: string): Promise<void> {
	const userIds = [...reached.keys()]
	await upsertReached(db).execute({ alertId, now, userIds, openerIds: userIds.filter((id) => reached.get(id)) })
}
