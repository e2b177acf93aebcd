import type { AlertType } from "./alert"

export interface Drill {
	id: string
	schoolId: string
	type: AlertType
	scheduledAt: string
	reminderMinutes: number
	createdBy: string
	/** Rises with every edit, and each version is reminded of once. */
	version: number
	/** The alert that ran it, with that alert's incident and time. */
	alertId: string | null
	incidentId: string | null
	startedAt: string | null
}
