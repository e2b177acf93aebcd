import { and, eq } from "drizzle-orm"
import { isAnyOf } from "../db/anyOf"
import type { Db } from "../db/database"
import { sessions } from "../db/schema/sessions"
import { users } from "../db/schema/users"
import { isCurrentUser, isOpenSession, servedSchoolIds } from "../db/userFacts"
import type { Deps } from "../deps"
import { renewalDue, renewSessions } from "../features/auth/sessions"
import type { DeviceSocket, SocketServer, SocketUser } from "./socketServer"

/** Few enough that reading one batch never holds up an alert. */
const batchSize = 500

const access = ({ role, schoolIds }: Pick<SocketUser, "role" | "schoolIds">): string => `${role} ${schoolIds.join()}`

/**
 * Closes each socket, of these users or of all, that has lost the access it connected with.
 * The device then connects again, and is given its new role or refused.
 */
export async function dropRevoked(
	io: SocketServer,
	{ db, clock, log }: Pick<Deps, "db" | "clock" | "log">,
	userIds?: string[],
): Promise<void> {
	const chosen = new Set(userIds)
	const sockets = [...io.sockets.sockets.values()].filter(({ data }) => !userIds || chosen.has(data.id))
	try {
		for (let start = 0; start < sockets.length; start += batchSize) {
			await checkSessions(db, sockets.slice(start, start + batchSize), clock.now().toISOString())
		}
	} catch (error) {
		log.warn({ error }, "Could not check the open sockets' sessions")
	}
}

async function checkSessions(db: Db, sockets: DeviceSocket[], now: string): Promise<void> {
	const sessionIds = sockets.map(({ data }) => data.sessionId)
	const open = await db
		.select({ id: sessions.id, role: users.role, schoolIds: servedSchoolIds, needsRenewal: renewalDue(now) })
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.where(and(isAnyOf(sessions.id, sessionIds), isOpenSession(now), isCurrentUser(now)))

	const granted = new Map(open.map((session) => [session.id, access(session)]))
	for (const socket of sockets) {
		if (granted.get(socket.data.sessionId) !== access(socket.data)) socket.disconnect(true)
	}

	// A desk that stays connected makes no calls, and is in use all the same.
	const due = open.filter((session) => session.needsRenewal).map((session) => session.id)
	if (due.length > 0) await renewSessions(db, due, now)
}
