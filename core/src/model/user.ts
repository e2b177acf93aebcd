export const schoolRoles = ["staff", "nurse", "schoolAdmin"] as const
export const roles = [...schoolRoles, "districtAdmin"] as const
export type Role = (typeof roles)[number]

export interface User {
	id: string
	/** Null for a district administrator. */
	schoolId: string | null
	districtId: string
	name: string
	email: string
	role: Role
	homeRoomId: string | null
	pushToken: string | null
}

/** A user as they see themselves, on the device that asks. */
export interface Me extends User {
	districtName: string
	/** The room they chose today, or else their home room. */
	currentRoomId: string | null
	/** When the room they chose gives way to their home room again. */
	currentRoomUntil: string | null
	hasPassword: boolean
	notificationsAllowed: boolean | null
	/** Only through a relay can the server wake a closed app. */
	hasPushRelay: boolean
}

export const roleNames: Record<Role, string> = {
	staff: "Staff",
	nurse: "Nurse",
	schoolAdmin: "School administrator",
	districtAdmin: "District administrator",
}
