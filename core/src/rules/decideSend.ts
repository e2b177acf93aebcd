import { type Alert, type AlertDetails, type AlertType, alertTypes, isCode } from "../model/alert"
import { addsDetails, detailsOf, keepingDetails } from "./alertDetails"

export type SendOutcome = "started" | "superseded" | "brokeDrill" | "joined" | "helpRequested"

/** Each is the `code` of a 409. */
export type SendRefusal = "drillEnded" | "realAlertInForce" | "alertInForce"

export interface AcceptedSend {
	outcome: SendOutcome
	isDrill: boolean
	details: AlertDetails
}

interface Send extends Partial<AlertDetails> {
	type: AlertType
	isDrill?: boolean
	realEmergency?: boolean
}

/**
 * What a new send does to a school. `seen` is the alert that the sender means to change:
 * it differs from `inForce` when their send crossed with someone else's, or with End.
 */
export function decideSend(
	send: Send,
	inForce: Alert | null,
	seen: Alert | null,
): AcceptedSend | { refusal: SendRefusal } {
	const isDrill = Boolean(send.isDrill || (seen?.isDrill && !send.realEmergency))
	const sent = detailsOf(send)
	const accept = (outcome: SendOutcome, details = sent): AcceptedSend => ({ outcome, isDrill, details })

	if (!inForce) return isDrill && !send.isDrill ? { refusal: "drillEnded" } : accept("started")
	if (isDrill && !inForce.isDrill) return { refusal: "realAlertInForce" }
	if (!isDrill && inForce.isDrill) return accept("brokeDrill")

	const sawIt = seen?.id === inForce.id
	const moreUrgent = alertTypes.indexOf(send.type) < alertTypes.indexOf(inForce.type)

	if (isCode(send.type)) {
		const replaces = inForce.type !== "lockdown" && (sawIt || moreUrgent)
		return accept(replaces ? "superseded" : "helpRequested")
	}
	if (send.type === inForce.type) {
		if (!addsDetails(sent, inForce)) return accept("joined")
		return accept("superseded", sawIt ? sent : keepingDetails(sent, inForce))
	}
	return sawIt || moreUrgent ? accept("superseded") : { refusal: "alertInForce" }
}
