import type { Tap } from "@musterbell/core/contract/replies"
import type { Alert } from "@musterbell/core/model/alert"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Reply } from "@musterbell/core/model/reply"
import { applyTap, helpWanted, isHelpChip, noChips } from "@musterbell/core/rules/chips"
import type { Db } from "../../db/database"
import { Refusal } from "../../http/refusal"
import { inRoom } from "../directory/inRoom"
import { openHelpRequest } from "../help/openHelpRequest"
import { listOwnRequests, moveOpenRequests, updateRequests } from "../help/queries"
import type { Act } from "../incidents/act"
import { appendToLog } from "../incidents/appendToLog"
import { listOwnReplies, saveReply } from "./queries"

interface SentTap extends Act {
	tap: Tap
	/** The alert on the person's screen. The tap is logged under it, even when it counts for a later `alert`. */
	seen: Alert
}

/** Returns the reply and the requests to publish once it is committed. */
export async function storeTap(tx: Db, sent: SentTap): Promise<{ reply: Reply; requests: HelpRequest[] }> {
	const { tap, seen, alert, at } = sent
	const person = { incidentId: alert.incidentId, userId: sent.actor.id }
	const replies = await listOwnReplies(tx, person)
	const before = replies.find((reply) => reply.alertId === alert.id)
	// A room that cannot be found never costs a reply: the person's current room stands in for it.
	const actor = (await inRoom(tx, sent.actor, alert.schoolId, tap.roomId ?? before?.roomId)) ?? sent.actor

	const { assistanceType } = applyTap(noChips, tap)
	const event = { kind: "replied", reply: tap.kind, selected: tap.selected, assistanceType } as const
	const isNew = await appendToLog(tx, { id: tap.id, alert: seen, actor, at, event })
	if (!isNew) {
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

/** Brings the chip's own request in line with the tap, and returns the requests that changed. */
async function askOrWithdraw(tx: Db, tap: Tap, { alert, actor, at }: Act): Promise<HelpRequest[]> {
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
