import type { SendAlertBody, SendAnswer } from "@musterbell/core/contract/alerts"
import { decideSend, type SendRefusal } from "@musterbell/core/rules/decideSend"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { inNoRoom, inRoom } from "../directory/inRoom"
import { lockSchool } from "../incidents/locks"
import { readSituation } from "./readSituation"
import { storeSend } from "./storeSend"

const refusals: Record<SendRefusal, string> = {
	drillEnded: "The drill has ended, so nothing was sent.",
	realAlertInForce: "A real alert is in force. End it before starting a drill.",
	alertInForce: "Another alert has just started, so yours was not sent.",
}

export async function sendAlert(deps: Deps, actor: Actor, schoolId: string, send: SendAlertBody): Promise<SendAnswer> {
	const { alertDb, lanes, live, receipts, clock } = deps
	authorise(actor, send.isDrill ? "startDrill" : "sendAlert", schoolId)

	const { answer, events } = await lanes.ofSchool(schoolId, () =>
		transaction(alertDb, async (tx) => {
			// A room that cannot be found never blocks a send: the origin is then not given.
			const sender = (await inRoom(tx, actor, schoolId, send.originRoomId)) ?? inNoRoom(actor)
			const school = await lockSchool(tx, schoolId)
			const { inForce, seen, earlierAnswer } = await readSituation(tx, school, send)
			if (earlierAnswer) return { answer: earlierAnswer, events: [] }

			const decision = decideSend(send, inForce, seen)
			if ("refusal" in decision) throw new Refusal(409, decision.refusal, refusals[decision.refusal])
			return storeSend(tx, { send, decision, sender, school, inForce, at: clock.now().toISOString() })
		}),
	)

	events.forEach(live.publish)
	if (events.some(({ name }) => name === "alert:started")) receipts.takeRoll(answer.alert)
	receipts.acted(actor, answer.alert)
	return answer
}
