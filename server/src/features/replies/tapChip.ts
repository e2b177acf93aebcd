import type { Tap } from "@musterbell/core/contract/replies"
import type { Reply } from "@musterbell/core/model/reply"
import { tellsOfTrouble } from "@musterbell/core/rules/chips"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { readAlert, readNewestAlert } from "../alerts/queries"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { requestEvent } from "../help/requestEvent"
import { lockPerson } from "../incidents/locks"
import { replyEvent } from "./replyEvent"
import { storeTap } from "./storeTap"

export async function tapChip(deps: Deps, actor: Actor, alertId: string, tap: Tap): Promise<Reply> {
	const { db, live, receipts, clock } = deps
	const seen = await readAlert(db, alertId)
	const { schoolId, incidentId } = seen
	authorise(actor, "respond", schoolId)

	const { reply, requests } = await transaction(db, async (tx) => {
		await lockPerson(tx, { schoolId, userId: actor.id })
		const alert = tellsOfTrouble(tap.kind) ? await readNewestAlert(tx, incidentId) : seen
		return storeTap(tx, { tap, seen, alert, actor, at: clock.now().toISOString() })
	})

	requests.map(requestEvent).forEach(live.publish)
	live.publish(replyEvent(schoolId, reply))
	receipts.acted(actor, seen)
	return reply
}
