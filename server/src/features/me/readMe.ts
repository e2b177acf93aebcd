import type { Me } from "@musterbell/core/model/user"
import { eq, isNotNull } from "drizzle-orm"
import { districts } from "../../db/schema/schools"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import { currentRoomId } from "../../db/userFacts"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"

export async function readMe({ db, clock, hasPushRelay }: Deps, sessionId: string): Promise<Me> {
	const now = clock.now().toISOString()
	const { chosenRoomUntil, ...me } = found(
		await db
			.select({
				id: users.id,
				schoolId: users.schoolId,
				districtId: users.districtId,
				districtName: districts.name,
				name: users.name,
				email: users.email,
				role: users.role,
				homeRoomId: users.homeRoomId,
				currentRoomId: currentRoomId(now),
				chosenRoomUntil: users.chosenRoomUntil,
				hasPassword: isNotNull(users.passwordHash).mapWith(Boolean),
				pushToken: sessions.pushToken,
				notificationsAllowed: sessions.notificationsAllowed,
			})
			.from(sessions)
			.innerJoin(users, eq(users.id, sessions.userId))
			.innerJoin(districts, eq(districts.id, users.districtId))
			.where(eq(sessions.id, sessionId)),
	)
	return { ...me, hasPushRelay, currentRoomUntil: chosenRoomUntil && chosenRoomUntil > now ? chosenRoomUntil : null }
}
