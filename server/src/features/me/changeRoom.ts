import { schoolDay } from "@musterbell/core/rules/schoolDay"
import { eq } from "drizzle-orm"
import { users } from "../../db/schema/users"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { found, notFound } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { forbidden } from "../auth/authorise"
import { inNoRoom, inRoom } from "../directory/inRoom"
import { readSchool } from "../directory/queries"
import { followPerson } from "../replies/followPerson"

/** The choice lasts until midnight at the school. Null goes back to the home room now. */
export async function changeRoom({ db, live, clock }: Deps, actor: Actor, roomId: string | null): Promise<void> {
	const { schoolId } = actor
	if (!schoolId) throw forbidden()
	const chosen = await inRoom(db, actor, schoolId, roomId)
	if (roomId && !chosen) throw notFound()

	const now = clock.now()
	const { timeZone } = await readSchool(db, schoolId)
	const today = schoolDay(now, timeZone)
	const choice = { chosenRoomId: roomId, chosenRoomUntil: roomId && today.ends }

	const events = await transaction(db, async (tx) => {
		const { homeRoomId } = found(
			await tx.update(users).set(choice).where(eq(users.id, actor.id)).returning({ homeRoomId: users.homeRoomId }),
		)
		const moved = chosen ?? (await inRoom(tx, actor, schoolId, homeRoomId)) ?? inNoRoom(actor)
		return followPerson(tx, { schoolId, actor: moved, at: now.toISOString(), dayBegan: today.began })
	})
	events.forEach(live.publish)
}
