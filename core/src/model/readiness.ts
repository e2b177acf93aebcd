/** Why someone would not hear an alert. */
export const hearingGaps = ["neverSignedIn", "noDevice", "notificationsDenied", "notSeenLately"] as const
export type HearingGap = (typeof hearingGaps)[number]

export const staffGaps = [...hearingGaps, "noRoom"] as const
export type StaffGap = (typeof staffGaps)[number]

export type Gap = StaffGap | "noNurse" | "roomsNotDrawn" | "studentsInNoClass" | "detailsNotConfirmed"

export interface ReadinessLine {
	gap: Gap
	count: number
	/** The first few people or rooms. Never a student. */
	names: string[]
}

/** If it happened now, who would not hear, and what would the office lack? */
export interface Readiness {
	staffCount: number
	wouldHearCount: number
	/** Empty when the school is ready. */
	lines: ReadinessLine[]
}
