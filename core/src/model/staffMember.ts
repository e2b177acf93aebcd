import type { HearingGap } from "./readiness"
import type { User } from "./user"

/** A user as their administrators see them. */
export interface StaffMember extends User {
	schoolId: string
	/** Says only whether they have a device: whoever knew its token could claim it, and so silence their phone. */
	pushToken: "hidden" | null
	/** The last day, at the school, on which a substitute's account works: 2031-06-30. */
	endDate: string | null
	hasEnded: boolean
	invitedAt: string | null
	/** Null until their first sign-in. */
	lastSeenAt: string | null
	/** Why they would not hear an alert now, if they would not. */
	hearingGap: HearingGap | null
}
