import { instantAt, wallClock } from "@musterbell/core/rules/schoolTime"
import { eq } from "drizzle-orm"
import { users } from "../../db/schema/users"
import type { Deps } from "../../deps"
import { notFound } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { forbidden } from "../auth/authorise"
import { findPlace, readSchool } from "../directory/queries"

/** The choice lasts until midnight at the school. Null goes back to the home room now. */
export async function changeRoom({ db, clock }: Deps, actor: Actor, roomId: string | null): Promise<void> {
	if (!actor.schoolId) throw forbidden()
	if (roomId && !(await findPlace(db, actor.schoolId, roomId))) throw notFound()

	const { timeZone } = await readSchool(db, actor.schoolId)
	const midnight = instantAt(wallClock(clock.now(), timeZone).startOf("day").add(1, "day"), timeZone)
	await db
		.update(users)
		.set({ chosenRoomId: roomId, chosenRoomUntil: roomId && midnight })
		.where(eq(users.id, actor.id))
}
