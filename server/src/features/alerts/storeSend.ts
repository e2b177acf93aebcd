import { randomUUID } from "node:crypto"
import type { SendAlertBody, SendAnswer } from "@musterbell/core/contract/alerts"
import type { LiveEvent } from "@musterbell/core/contract/events"
import type { Alert } from "@musterbell/core/model/alert"
import { helpAskedBy } from "@musterbell/core/rules/alertDetails"
import type { AcceptedSend } from "@musterbell/core/rules/decideSend"
import type { Db } from "../../db/database"
import type { Actor } from "../auth/authenticate"
import { linkDrill } from "../drills/linkDrill"
import { openHelpRequest } from "../help/openHelpRequest"
import { requestEvent } from "../help/requestEvent"
import { appendToLog } from "../incidents/appendToLog"
import { shutGate } from "../incidents/gates"
import type { LockedSchool } from "../incidents/locks"
import { carryChips } from "../replies/carryChips"
import { endIncident } from "./endIncident"
import { insertAlert, raiseSeq, updateAlert } from "./writes"

interface DecidedSend {
	send: SendAlertBody
	decision: AcceptedSend
	sender: Actor
	school: LockedSchool
	inForce: Alert | null
	at: string
}

interface Change {
	alert: Alert
	seq: number
	events: LiveEvent[]
}

/** Writes what `decideSend` decided, and returns what to publish once it is committed. */
export async function storeSend(tx: Db, decided: DecidedSend): Promise<{ answer: SendAnswer; events: LiveEvent[] }> {
	const { send, decision, sender, at } = decided
	const { outcome, isDrill, details } = decision
	const { alert, seq, events } = await changeAlert(tx, decided)

	await appendToLog(tx, {
		id: send.id,
		alert,
		actor: sender,
		at,
		event: { kind: "alertSent", outcome, type: send.type, details },
	})
	for (const kind of helpAskedBy({ type: send.type, isDrill, ...details })) {
		const source = send.type === "codeBlue" ? "codeBlue" : "codeYellow"
		const request = await openHelpRequest(tx, { alert, actor: sender, kind, source, late: false, at })
		events.push(requestEvent(request))
	}
	return { answer: { outcome, alert, seq }, events }
}

async function changeAlert(tx: Db, decided: DecidedSend): Promise<Change> {
	const { decision, sender, school, inForce, at } = decided
	if (!inForce) return startAlert(tx, decided, randomUUID())

	if (decision.outcome === "brokeDrill") {
		await shutGate(tx, "end", school.id)
		await endIncident(tx, inForce, null, at)
		return startAlert(tx, decided, randomUUID())
	}
	if (decision.outcome === "superseded") {
		await updateAlert(tx, inForce, { status: "ended", endedAt: at })
		const change = await startAlert(tx, decided, inForce.incidentId)
		return { ...change, events: [...change.events, ...(await carryChips(tx, inForce, change.alert))] }
	}
	if (decision.outcome === "joined" && !isPinned(inForce, sender)) return addPin(tx, inForce, sender)
	return { alert: inForce, seq: school.seq, events: [] }
}

async function startAlert(
	tx: Db,
	{ send, decision, sender, school, at }: DecidedSend,
	incidentId: string,
): Promise<Change> {
	const alert: Alert = {
		id: send.id,
		schoolId: school.id,
		schoolName: school.name,
		incidentId,
		type: send.type,
		isDrill: decision.isDrill,
		brokeDrill: decision.outcome === "brokeDrill",
		drillId: send.drillId ? await linkDrill(tx, school.id, send.drillId, send.id) : null,
		originRoomId: sender.roomId,
		originRoomName: sender.roomName,
		senderId: sender.id,
		senderName: sender.name,
		joins: [],
		status: "active",
		startedAt: at,
		endedAt: null,
		outcome: null,
		...decision.details,
	}
	const seq = await insertAlert(tx, alert)
	const { directoryVersion } = school
	return { alert, seq, events: [{ name: "alert:started", schoolId: school.id, seq, alert, directoryVersion }] }
}

function isPinned(alert: Alert, sender: Actor): boolean {
	const pins = [{ roomId: alert.originRoomId, userId: alert.senderId }, ...alert.joins]
	return pins.some((pin) => (pin.roomId ?? pin.userId) === (sender.roomId ?? sender.id))
}

async function addPin(tx: Db, inForce: Alert, { id, name, roomId, roomName }: Actor): Promise<Change> {
	const alert = await updateAlert(tx, inForce, {
		joins: [...inForce.joins, { userId: id, userName: name, roomId, roomName }],
	})
	const seq = await raiseSeq(tx, alert)
	return { alert, seq, events: [{ name: "alert:updated", schoolId: alert.schoolId, seq, alert }] }
}
