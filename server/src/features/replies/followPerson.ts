import type { LiveEvent } from "@musterbell/core/contract/events"
import type { Db } from "../../db/database"
import { alertInForce } from "../alerts/queries"
import type { Actor } from "../auth/authenticate"
import { listOwnLateRequests, listOwnRequests, moveOpenRequests } from "../help/queries"
import { requestEvent } from "../help/requestEvent"
import { appendToLog } from "../incidents/appendToLog"
import { lockPerson } from "../incidents/locks"
import { listOwnReplies, saveReply } from "./queries"
import { replyEvent } from "./replyEvent"

interface Move {
	schoolId: string
	/** In their new room. */
	actor: Actor
	at: string
	dayBegan: string
}

/** Takes someone's reply and open requests along to their new room, and returns what to publish. */
export async function followPerson(tx: Db, { schoolId, actor, at, dayBegan }: Move): Promise<LiveEvent[]> {
	const { id: userId, roomId } = actor
	await lockPerson(tx, { schoolId, userId })
	const alert = await alertInForce(tx, schoolId)
	const requests = await listOwnLateRequests(tx, { schoolId, userId }, dayBegan)
	const events: LiveEvent[] = []

	if (alert) {
		const person = { incidentId: alert.incidentId, userId }
		await appendToLog(tx, { alert, actor, at, event: { kind: "moved" } })
		requests.push(...(await listOwnRequests(tx, person)))
		const [reply] = await listOwnReplies(tx, person)
		if (reply?.alertId === alert.id) {
			events.push(replyEvent(schoolId, await saveReply(tx, { ...reply, roomId, updatedAt: at })))
		}
	}
	return [...events, ...(await moveOpenRequests(tx, requests, actor)).map(requestEvent)]
}
