import type { AlertType } from "./alert"
import type { LogEvent } from "./logEvent"

/** One thing that a person did, or an alert that reached them. */
export interface Activity {
	id: string
	at: string
	event: LogEvent | { kind: "tookPart" }
	roomName: string | null
	alertId: string
	type: AlertType
	isDrill: boolean
	schoolName: string
	timeZone: string
}
