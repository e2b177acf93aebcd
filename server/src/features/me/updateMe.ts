import type { UpdateMeBody } from "@musterbell/core/contract/me"
import type { Me } from "@musterbell/core/model/user"
import { eq } from "drizzle-orm"
import { sessions } from "../../db/schema/sessions"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { publishDeliveries } from "../deliveries/publishDeliveries"
import { changeRoom } from "./changeRoom"
import { readMe } from "./readMe"

export async function updateMe(deps: Deps, actor: Actor, { currentRoomId, ...device }: UpdateMeBody): Promise<Me> {
	if (currentRoomId !== undefined) await changeRoom(deps, actor, currentRoomId)
	const formerHolders = Object.keys(device).length > 0 ? await describeDevice(deps, actor, device) : []
	await publishDeliveries(deps, [actor.id, ...formerHolders])
	return readMe(deps, actor.sessionId)
}

/** A device's token belongs to whoever signed in on it last. Returns those who lose it. */
function describeDevice({ db }: Deps, actor: Actor, device: Omit<UpdateMeBody, "currentRoomId">): Promise<string[]> {
	return transaction(db, async (tx) => {
		const former = device.pushToken
			? await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, device.pushToken)).returning()
			: []
		await tx.update(sessions).set(device).where(eq(sessions.id, actor.sessionId))
		return former.map((session) => session.userId)
	})
}
