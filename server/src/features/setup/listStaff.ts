import type { StaffMember } from "@musterbell/core/model/staffMember"
import { endDateOf } from "@musterbell/core/rules/endDate"
import { hearingGapOf } from "@musterbell/core/rules/readiness"
import { eq, not, sql, type SQL } from "drizzle-orm"
import { byName } from "../../db/byName"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { schools } from "../../db/schema/schools"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import { hasDevice, isCurrentUser, isOpenSession } from "../../db/userFacts"

/** The one way in which other people's accounts leave the server: with no password hash and no push token. */
export async function listStaff(db: Db, which: SQL | undefined, now: string): Promise<StaffMember[]> {
	const anyDeviceAllows = sql`select bool_or(${sessions.notificationsAllowed}) from ${sessions}
		where ${sessions.userId} = ${users.id} and ${isOpenSession(now)}`
	const rows = await db
		.select({
			...pick(users, "id", "districtId", "name", "email", "role", "homeRoomId"),
			...pick(users, "invitedAt", "lastSeenAt", "accessEndsAt"),
			schoolId: schools.id,
			timeZone: schools.timeZone,
			hasEnded: not(isCurrentUser(now)).mapWith(Boolean),
			hasDevice: hasDevice(now),
			notificationsDenied: sql<boolean>`(${anyDeviceAllows}) is false`,
		})
		.from(users)
		.innerJoin(schools, eq(schools.id, users.schoolId))
		.where(which)
	return byName(rows).map(({ accessEndsAt, timeZone, hasDevice, notificationsDenied, ...member }) => ({
		...member,
		pushToken: hasDevice ? "hidden" : null,
		endDate: accessEndsAt && endDateOf(accessEndsAt, timeZone),
		hearingGap: hearingGapOf({ ...member, hasDevice, notificationsDenied }, now),
	}))
}
