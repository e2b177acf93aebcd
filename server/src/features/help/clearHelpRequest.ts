import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Reply } from "@musterbell/core/model/reply"
import { applyTap, isHelpChip } from "@musterbell/core/rules/chips"
import type { Db } from "../../db/database"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { appendToLog } from "../incidents/appendToLog"
import { lockPerson } from "../incidents/locks"
import { listOwnReplies, saveReply } from "../replies/queries"
import { replyEvent } from "../replies/replyEvent"
import { readRequest, updateRequests } from "./queries"
import { requestEvent } from "./requestEvent"

export async function clearHelpRequest(deps: Deps, actor: Actor, id: string): Promise<HelpRequest> {
	const { db, live, receipts, clock } = deps
	const { schoolId, incidentId, userId, alertId } = await readRequest(db, id)
	authorise(actor, "clearHelp", schoolId)

	const { request, reply } = await transaction(db, async (tx) => {
		await lockPerson(tx, { schoolId, userId })
		const request = await readRequest(tx, id)
		const [reply] = await listOwnReplies(tx, { incidentId, userId })
		// Someone else was first. The chip may be on again by now, for a new request.
		if (request.status !== "open") return { request, reply }

		const at = clock.now().toISOString()
		const event = { kind: "helpCleared", help: request.kind, forName: request.userName } as const
		await appendToLog(tx, { alert: { id: alertId, incidentId }, actor, at, event })
		return {
			request: found(await updateRequests(tx, [request], { status: "cleared", clearedBy: actor.id, clearedAt: at })),
			reply: reply && (await turnChipOff(tx, reply, request, at)),
		}
	})

	live.publish(requestEvent(request))
	if (reply) live.publish(replyEvent(schoolId, reply))
	receipts.acted(actor, { id: alertId, schoolId })
	return request
}

async function turnChipOff(tx: Db, reply: Reply, { source }: HelpRequest, at: string): Promise<Reply> {
	if (!isHelpChip(source)) return reply
	return saveReply(tx, { ...reply, ...applyTap(reply, { kind: source, selected: false }), updatedAt: at })
}
