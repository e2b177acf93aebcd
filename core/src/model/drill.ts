import type { AlertType } from "./alert"

export interface Drill {
	id: string
	schoolId: string
	type: AlertType
	scheduledAt: string
	reminderMinutes: number
	createdBy: string
	/** The alert that ran it. */
	alertId: string | null
}
