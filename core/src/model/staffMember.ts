import type { User } from "./user"

/** A user as their administrators see them. */
export interface StaffMember extends User {
	/** The last day, at the school, on which a substitute's account works: 2031-06-30. */
	endDate: string | null
	hasEnded: boolean
	invitedAt: string | null
	/** Null until their first sign-in. */
	lastSeenAt: string | null
	hasDevice: boolean
	/** A device of theirs refuses notifications, and none allows them. */
	notificationsDenied: boolean
}
