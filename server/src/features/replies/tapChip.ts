import type { Tap } from "@musterbell/core/contract/replies"
import type { Alert } from "@musterbell/core/model/alert"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Reply } from "@musterbell/core/model/reply"
import { applyTap, helpWanted, isHelpChip, noChips, tellsOfTrouble } from "@musterbell/core/rules/chips"
import type { Db } from "../../db/database"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { readAlert } from "../alerts/queries"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { findPlace } from "../directory/queries"
import { openHelpRequest } from "../help/openHelpRequest"
import { listOwnRequests, moveOpenRequests, updateRequests } from "../help/queries"
import { requestEvent } from "../help/requestEvent"
import { appendToLog } from "../incidents/appendToLog"
import { listOwnReplies, lockPerson, readNewestAlert, saveReply } from "./queries"
import { replyEvent } from "./replyEvent"

interface Tapped {
	reply: Reply
	requests: HelpRequest[]
}

interface Occasion {
	alert: Alert
	actor: Actor
	at: string
}

export async function tapChip(deps: Deps, actor: Actor, alertId: string, tap: Tap): Promise<Reply> {
	const named = await readAlert(deps.db, alertId)
	const { schoolId } = named
	authorise(actor, "respond", schoolId)

	const { reply, requests } = await transaction(deps.db, async (tx) => {
		await lockPerson(tx, { schoolId, userId: actor.id })
		const alert = tellsOfTrouble(tap.kind) ? await readNewestAlert(tx, named.incidentId) : named
		return storeTap(tx, tap, named, { alert, actor, at: deps.clock.now().toISOString() })
	})

	requests.map(requestEvent).forEach(deps.live.publish)
	deps.live.publish(replyEvent(schoolId, reply))
	deps.receipts.add({ schoolId, alertId, userId: actor.id, opened: true })
	return reply
}

/** It is logged under the alert that it `named`, since its sender may know of no later one. */
async function storeTap(tx: Db, tap: Tap, named: Alert, { alert, actor: caller, at }: Occasion): Promise<Tapped> {
	const person = { incidentId: alert.incidentId, userId: caller.id }
	const replies = await listOwnReplies(tx, person)
	const before = replies.find((reply) => reply.alertId === alert.id)
	const actor = await placed(tx, caller, alert, tap.roomId ?? before?.roomId)

	const { assistanceType } = applyTap(noChips, tap)
	const event = { kind: "replied", reply: tap.kind, selected: tap.selected, assistanceType } as const
	if (!(await appendToLog(tx, { id: tap.id, alert: named, actor, at, event }))) {
		// A replay is published again, since the server that stored it may have died before it could tell anyone.
		const reply = before ?? replies[0]
		if (!reply) throw new Refusal(409, "duplicate", "This id has been used for something else.")
		return { reply, requests: await listOwnRequests(tx, person) }
	}

	const from = { alertId: alert.id, userId: actor.id, userName: actor.name, roomId: actor.roomId }
	const reply = await saveReply(tx, { ...from, ...applyTap(before ?? noChips, tap), updatedAt: at })
	const moved = tap.roomId ? await moveOpenRequests(tx, await listOwnRequests(tx, person), actor) : []
	return { reply, requests: [...moved, ...(await askOrWithdraw(tx, tap, { alert, actor, at }))] }
}

/** A room that cannot be found never costs a reply: the person's current room stands in for it. */
async function placed(tx: Db, actor: Actor, alert: Alert, roomId: string | null | undefined): Promise<Actor> {
	if (!roomId || roomId === actor.roomId) return actor
	return { ...actor, ...(await findPlace(tx, alert.schoolId, roomId)) }
}

/** Brings the chip's own request in line with the tap, and returns the requests that changed. */
async function askOrWithdraw(tx: Db, tap: Tap, { alert, actor, at }: Occasion): Promise<HelpRequest[]> {
	const source = tap.kind
	if (!isHelpChip(source)) return []
	const kind = helpWanted(tap)
	const late = alert.status === "ended"

	const own = await listOwnRequests(tx, { incidentId: alert.incidentId, userId: actor.id })
	const open = own.filter((request) => request.source === source && request.status === "open")
	if (open.some((request) => request.kind === kind && request.late === late)) return []

	const cancelled = await updateRequests(tx, open, { status: "cancelled", clearedAt: at })
	return kind ? [await openHelpRequest(tx, { alert, actor, kind, source, late, at }), ...cancelled] : cancelled
}
