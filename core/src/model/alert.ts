/** Most urgent first. */
export const alertTypes = ["lockdown", "evacuate", "shelter", "secure", "hold", "codeBlue", "codeYellow"] as const
export type AlertType = (typeof alertTypes)[number]

export const hazards = ["tornado", "hazmat", "earthquake", "other"] as const
export type Hazard = (typeof hazards)[number]

export const endOutcomes = ["resolved", "falseAlarm"] as const
export type EndOutcome = (typeof endOutcomes)[number]

export interface AlertDetails {
	hazard: Hazard | null
	strategy: string | null
	reason: string | null
	destination: string | null
	purpose: string | null
	emergencyCallNeeded: boolean | null
}

/** Someone who sent the alert that was already in force: a further pin on the map. */
export interface AlertJoin {
	userId: string
	userName: string
	roomId: string | null
	roomName: string | null
}

export interface Alert extends AlertDetails {
	id: string
	schoolId: string
	schoolName: string
	/** The chain of alerts that this one belongs to. Attendance and help requests carry over within it. */
	incidentId: string
	type: AlertType
	isDrill: boolean
	/** A real alert that cut a drill short. */
	brokeDrill: boolean
	drillId: string | null
	originRoomId: string | null
	originRoomName: string | null
	senderId: string
	senderName: string
	joins: AlertJoin[]
	status: "active" | "ended"
	startedAt: string
	endedAt: string | null
	/** Null while in force, and when another alert replaced this one. */
	outcome: EndOutcome | null
}

/** A Code asks for help in one room. Every other type tells the whole school what to do. */
export function isCode(type: AlertType): boolean {
	return type === "codeBlue" || type === "codeYellow"
}
