import { and, desc, eq, sql } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import { pick } from "../../db/pick"
import { placeholders, prepared } from "../../db/prepared"
import { alerts } from "../../db/schema/alerts"
import { incidents } from "../../db/schema/incidents"
import { replies } from "../../db/schema/responses"
import { schools } from "../../db/schema/schools"
import { users } from "../../db/schema/users"
import { isCurrentUser } from "../../db/userFacts"
import { schoolFields } from "../directory/fields"

const { districtId, schoolIds, alertIds, now } = placeholders("districtId", "schoolIds", "alertIds", "now")

export const districtSchools = prepared((db) => {
	const lastDrill = db
		.select(pick(incidents, "startedAt"))
		.from(incidents)
		.where(and(eq(incidents.schoolId, schools.id), incidents.isDrill))
		.orderBy(desc(incidents.startedAt))
		.limit(1)
		.as("last_drill")
	return db
		.select({ ...schoolFields, seq: schools.seq, alert: alerts, lastDrillAt: lastDrill.startedAt })
		.from(schools)
		.leftJoin(alerts, and(eq(alerts.schoolId, schools.id), sql`${alerts.status} = 'active'`))
		.leftJoinLateral(lastDrill, sql`true`)
		.where(eq(schools.districtId, districtId))
		.orderBy(schools.name)
})

export const staffOfSchools = prepared((db) =>
	db
		.select({ schoolId: users.schoolId, userId: users.id })
		.from(users)
		.where(and(isAnyOf(users.schoolId, schoolIds), isCurrentUser(now))),
)

export const repliesToAlerts = prepared((db) =>
	db
		.select(pick(replies, "alertId", "userId", "kinds"))
		.from(replies)
		.where(isAnyOf(replies.alertId, alertIds)),
)
