import type { IncomingHttpHeaders } from "node:http"
import type { Role } from "@musterbell/core/model/user"
import { and, eq, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { prepared } from "../../db/prepared"
import { rooms } from "../../db/schema/places"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import { currentRoomId, isCurrentUser, isOpenSession, servedSchoolIds } from "../../db/userFacts"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { hashToken } from "./secrets"
import { renewalDue, renewSessions } from "./sessions"

/** Where someone is, with the room's name as it is now. */
export interface Place {
	roomId: string | null
	roomName: string | null
}

/** The person behind a call. */
export interface Actor extends Place {
	id: string
	sessionId: string
	name: string
	role: Role
	districtId: string
	/** Null for a district administrator. */
	schoolId: string | null
	/** The schools that they may see. */
	schoolIds: string[]
}

const now = sql.placeholder("now")

const sessionWithToken = prepared((db) =>
	db
		.select({
			id: users.id,
			sessionId: sessions.id,
			name: users.name,
			role: users.role,
			districtId: users.districtId,
			schoolId: users.schoolId,
			schoolIds: servedSchoolIds,
			roomId: rooms.id,
			roomName: rooms.name,
			needsRenewal: renewalDue(now),
		})
		.from(sessions)
		.innerJoin(users, eq(users.id, sessions.userId))
		.leftJoin(rooms, eq(rooms.id, currentRoomId(now)))
		.where(and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), isOpenSession(now), isCurrentUser(now))),
)

export function bearerToken(headers: IncomingHttpHeaders): string | undefined {
	return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
}

export async function authenticate(deps: Deps, token: unknown, db: Db = deps.db): Promise<Actor> {
	const at = deps.clock.now().toISOString()
	const [session] =
		typeof token === "string" ? await sessionWithToken(db).execute({ tokenHash: hashToken(token), now: at }) : []
	if (!session?.schoolIds.length) throw new Refusal(401, "signedOut", "You are signed out. Sign in again.")

	const { needsRenewal, ...actor } = session
	if (needsRenewal) {
		renewSessions(deps.db, [actor.sessionId], at).catch((error) =>
			deps.log.warn({ error }, "Could not renew a session"),
		)
	}
	return actor
}
