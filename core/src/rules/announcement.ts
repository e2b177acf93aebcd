import type { Alert, AlertDetails, AlertType, Hazard } from "../model/alert"
import { needsEmergencyCall } from "./alertDetails"

export const alertNames: Record<AlertType, string> = {
	lockdown: "Lockdown",
	hold: "Hold",
	secure: "Secure",
	shelter: "Shelter",
	evacuate: "Evacuate",
	codeBlue: "Code Blue",
	codeYellow: "Code Yellow",
}

export const hazardNames: Record<Hazard, string> = {
	tornado: "Tornado",
	hazmat: "Hazmat",
	earthquake: "Earthquake",
	other: "Other",
}

const instructions: Record<AlertType, string> = {
	lockdown: "Lock the door. Stay hidden and quiet.",
	hold: "Stay in your room. Keep the halls empty.",
	secure: "Bring everyone indoors. Keep the outer doors shut.",
	shelter: "Take shelter now.",
	evacuate: "Leave the building with your students.",
	codeBlue: "Medical emergency. Keep the way clear.",
	codeYellow: "A colleague needs help.",
}

/** The words for an alert: on the banner, spoken, pushed and e-mailed. */
export interface Announcement {
	/** "Lockdown" */
	name: string
	/** "DRILL: Lockdown" */
	headline: string
	/** "Room 104" */
	place: string
	/** "Go to: the north field" */
	details: string[]
	instruction: string
	/** What is spoken, pushed and e-mailed, in sentences. */
	text: string
}

export function detailLines(alert: AlertDetails & Pick<Alert, "type" | "isDrill">): string[] {
	return [
		alert.hazard && `Hazard: ${hazardNames[alert.hazard]}`,
		alert.strategy,
		alert.reason && `Reason: ${alert.reason}`,
		alert.destination && `Go to: ${alert.destination}`,
		alert.purpose && `Purpose: ${alert.purpose}`,
		needsEmergencyCall(alert) && "An emergency call is needed",
	].filter((line) => typeof line === "string")
}

function sentences(alert: Alert, parts: string[]): string {
	const framed = alert.isDrill ? ["This is a drill", ...parts, "This is a drill"] : parts
	return framed.map((part) => (/[.!?]$/.test(part) ? part : `${part}.`)).join(" ")
}

/** Give `schoolName` for a listener who follows more than one school. */
export function announce(alert: Alert, schoolName?: string): Announcement {
	const name = alertNames[alert.type]
	const subject = schoolName ? `${name} at ${schoolName}` : name
	const place = alert.originRoomName ?? "Location not given"
	const prefix = alert.isDrill ? "DRILL: " : ""

	if (alert.status === "ended") {
		const news = `${subject} has ended`
		const details = alert.outcome === "falseAlarm" ? ["It was a false alarm"] : []
		const staysHidden = alert.type === "lockdown" && !alert.isDrill
		const instruction = staysHidden ? "Stay where you are until your door is opened." : "You can go back to your day."
		return {
			name,
			headline: prefix + news,
			place,
			details,
			instruction,
			text: sentences(alert, [news, ...details, instruction]),
		}
	}

	// A purpose is often about a child, so it stays on the screen and out of speech, pushes and e-mail.
	const publicDetails = detailLines({ ...alert, purpose: null })
	const warning = alert.brokeDrill ? ["This is not a drill."] : []
	const origin = alert.originRoomName ? `From ${place}` : `From ${alert.senderName}, location not given`
	return {
		name,
		headline: prefix + subject,
		place,
		details: detailLines(alert),
		instruction: [...warning, instructions[alert.type]].join(" "),
		text: sentences(alert, [...warning, subject, origin, instructions[alert.type], ...publicDetails]),
	}
}
