/** Most urgent first. */
export const helpKinds = ["emergencyCall", "medical", "admin"] as const
export type HelpKind = (typeof helpKinds)[number]

/** The chip or Code that asked. Each has a request of its own. */
export const helpSources = ["needAssistance", "injured", "codeBlue", "codeYellow"] as const
export type HelpSource = (typeof helpSources)[number]

export const helpStatuses = ["open", "cleared", "cancelled"] as const

export interface HelpRequest {
	id: string
	schoolId: string
	incidentId: string
	alertId: string
	isDrill: boolean
	userId: string
	userName: string
	roomId: string | null
	roomName: string | null
	kind: HelpKind
	source: HelpSource
	status: (typeof helpStatuses)[number]
	openedAt: string
	/** It arrived after its incident had ended. */
	late: boolean
	clearedBy: string | null
	clearedAt: string | null
	/** Rises with every change, so that a late copy never replaces a newer one. */
	version: number
}

export const helpNames: Record<HelpKind, string> = {
	emergencyCall: "Emergency call",
	medical: "Medical",
	admin: "Admin",
}
