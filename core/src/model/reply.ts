export const replyKinds = ["roomSecured", "accountedFor", "studentsMissing", "needAssistance", "injured"] as const
export type ReplyKind = (typeof replyKinds)[number]

export const assistanceTypes = ["medical", "admin"] as const
export type AssistanceType = (typeof assistanceTypes)[number]

/** The chips that one person has on during one alert. */
export interface Reply {
	id: string
	alertId: string
	userId: string
	userName: string
	roomId: string | null
	kinds: ReplyKind[]
	assistanceType: AssistanceType | null
	updatedAt: string
	/** Rises with every change, so that a late copy never replaces a newer one. */
	version: number
}

export const replyNames: Record<ReplyKind, string> = {
	roomSecured: "Room secured",
	accountedFor: "Students accounted for",
	studentsMissing: "Students missing",
	needAssistance: "Need assistance",
	injured: "Injured",
}
