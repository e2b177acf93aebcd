import type { Notice } from "@musterbell/core/model/notice"
import type { Role } from "@musterbell/core/model/user"
import { and, eq, isNotNull, isNull, or, sql } from "drizzle-orm"
import { placeholders, prepared } from "../../db/prepared"
import { schools } from "../../db/schema/schools"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import { isCurrentUser, isOpenSession } from "../../db/userFacts"
import type { Deps } from "../../deps"
import { publishDeliveries } from "../deliveries/publishDeliveries"
import type { Errand, TimedDeps } from "./errand"

interface Device {
	sessionId: string
	userId: string
	role: Role
	token: string
}

const devicesOfRoles = prepared((db) => {
	const { schoolId, roles, now } = placeholders("schoolId", "roles", "now")
	const districtId = db.select({ id: schools.districtId }).from(schools).where(eq(schools.id, schoolId))
	const followsSchool = or(eq(users.schoolId, schoolId), and(isNull(users.schoolId), eq(users.districtId, districtId)))
	return db
		.select({ sessionId: sessions.id, userId: users.id, role: users.role, token: sql<string>`${sessions.pushToken}` })
		.from(users)
		.innerJoin(sessions, and(eq(sessions.userId, users.id), isNotNull(sessions.pushToken), isOpenSession(now)))
		.where(and(followsSchool, isCurrentUser(now), sql`${users.role} = any(${roles}::text[])`))
})

/** The signed-in devices of those who have one of these roles at a school, or over it. */
export function listDevices({ db, clock }: Deps, schoolId: string, roles: readonly Role[]): Promise<Device[]> {
	return devicesOfRoles(db).execute({ schoolId, roles, now: clock.now().toISOString() })
}

/** Only what is real, and has a sound, may break through a phone's silence. */
export function pushErrand(deps: TimedDeps, device: Device, notice: Notice, about: { isDrill: boolean }): Errand {
	const { sessionId, userId, token } = device
	const critical = !about.isDrill && notice.tone !== null
	return {
		to: sessionId,
		by: "push",
		async send() {
			const outcome = await deps.pushSender?.send({ userId, token, notice, critical })
			if (outcome === "deadToken") await deps.inTurn(() => forgetToken(deps, device))
		},
	}
}

async function forgetToken(deps: Deps, { userId, token }: Device): Promise<void> {
	await deps.db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token))
	await publishDeliveries(deps, [userId])
}
