import type { AlertType, EndOutcome } from "./alert"

export const noteKinds = ["conditions", "weather", "problems"] as const
export type NoteKind = (typeof noteKinds)[number]
export type Notes = Record<NoteKind, string | null>

export const noteNames: Record<NoteKind, string> = {
	conditions: "Conditions",
	weather: "Weather",
	problems: "Problems",
}

/** An incident that has ended, with names as they were. */
export interface Incident {
	id: string
	schoolId: string
	schoolName: string
	timeZone: string
	/** What it began as. */
	type: AlertType
	/** Each type that it was then changed to. */
	changedTo: AlertType[]
	isDrill: boolean
	senderName: string
	originRoomName: string | null
	startedAt: string
	endedAt: string
	/** Null for a drill that a real alert broke. */
	outcome: EndOutcome | null
	notes: Notes
}
