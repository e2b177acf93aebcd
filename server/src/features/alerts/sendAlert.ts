import type { SendAlertBody, SendAnswer } from "@musterbell/core/contract/alerts"
import { decideSend, type SendRefusal } from "@musterbell/core/rules/decideSend"
import type { Db } from "../../db/database"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { findPlace } from "../directory/queries"
import { lockSchool } from "./queries"
import { readSituation } from "./readSituation"
import { storeSend } from "./storeSend"

const refusals: Record<SendRefusal, string> = {
	drillEnded: "The drill has ended, so nothing was sent.",
	realAlertInForce: "A real alert is in force. End it before starting a drill.",
	alertInForce: "Another alert has just started, so yours was not sent.",
}

export async function sendAlert(deps: Deps, actor: Actor, schoolId: string, send: SendAlertBody): Promise<SendAnswer> {
	authorise(actor, send.isDrill ? "startDrill" : "sendAlert", schoolId)

	const { answer, events } = await transaction(deps.alertDb, async (tx) => {
		const sender = await standingIn(tx, actor, schoolId, send.originRoomId)
		const school = await lockSchool(tx, schoolId)
		const { inForce, seen, earlierAnswer } = await readSituation(tx, school, send)
		if (earlierAnswer) return { answer: earlierAnswer, events: [] }

		const decision = decideSend(send, inForce, seen)
		if ("refusal" in decision) throw new Refusal(409, decision.refusal, refusals[decision.refusal])
		return storeSend(tx, { send, decision, sender, school, inForce, at: deps.clock.now().toISOString() })
	})

	events.forEach(deps.live.publish)
	if (events[0]?.name === "alert:started") deps.receipts.expect(answer.alert)
	deps.receipts.add({ schoolId, alertId: answer.alert.id, userId: actor.id, opened: true })
	return answer
}

/** A room that cannot be found never blocks a send: the origin is then not given. */
async function standingIn(db: Db, actor: Actor, schoolId: string, roomId: string | null | undefined): Promise<Actor> {
	if (roomId === undefined || roomId === actor.roomId) return actor
	const place = roomId ? await findPlace(db, schoolId, roomId) : undefined
	return { ...actor, roomId: null, roomName: null, ...place }
}
