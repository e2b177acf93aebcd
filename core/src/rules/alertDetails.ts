import type { Alert, AlertDetails, AlertType } from "../model/alert"
import type { HelpKind } from "../model/helpRequest"

/** The answers to the questions that this type asks. Any others are dropped. */
export function detailsOf(send: { type: AlertType } & Partial<AlertDetails>): AlertDetails {
	const answer = <Value>(askedBy: AlertType, value: Value | undefined): Value | null =>
		send.type === askedBy ? (value ?? null) : null
	return {
		hazard: answer("shelter", send.hazard),
		strategy: answer("shelter", send.strategy),
		reason: answer("evacuate", send.reason),
		destination: answer("evacuate", send.destination),
		purpose: answer("codeYellow", send.purpose),
		emergencyCallNeeded: answer("codeBlue", send.emergencyCallNeeded),
	}
}

function givenIn(details: AlertDetails): (keyof AlertDetails)[] {
	return (Object.keys(details) as (keyof AlertDetails)[]).filter((key) => details[key] !== null)
}

export function addsDetails(sent: AlertDetails, alert: Alert): boolean {
	return givenIn(sent).some((key) => sent[key] !== alert[key])
}

export function keepingDetails(sent: AlertDetails, alert: Alert): AlertDetails {
	// What protects against one hazard can be deadly in another.
	if (sent.hazard !== alert.hazard) return sent
	return { ...detailsOf(alert), ...Object.fromEntries(givenIn(sent).map((key) => [key, sent[key]])) }
}

type Call = Pick<Alert, "type" | "isDrill" | "emergencyCallNeeded">

export function needsEmergencyCall({ type, isDrill, emergencyCallNeeded }: Call): boolean {
	return type === "codeBlue" && !isDrill && emergencyCallNeeded === true
}

export function helpAskedBy(send: Call): HelpKind[] {
	if (send.type === "codeYellow") return ["admin"]
	if (send.type !== "codeBlue") return []
	return needsEmergencyCall(send) ? ["emergencyCall", "medical"] : ["medical"]
}
