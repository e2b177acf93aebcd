import type { Alert } from "../model/alert"
import type { AttendanceEntry } from "../model/attendance"
import type { Delivery } from "../model/delivery"
import type { HelpRequest } from "../model/helpRequest"
import type { Reply } from "../model/reply"

/** How a school stands now. No list is in any particular order. */
export interface LiveState {
	/** Rises whenever the alert starts, changes or ends. */
	seq: number
	alert: Alert | null
	/** While idle, the alert that ended last. */
	lastEnded: Alert | null
	replies: Reply[]
	/** Every request of the incident, the cleared and cancelled ones too. */
	helpRequests: HelpRequest[]
	attendance: AttendanceEntry[]
	deliveries: Delivery[]
	/** Calls for help and missing students that arrived after their incident had ended. */
	late: { helpRequests: HelpRequest[]; attendance: AttendanceEntry[] }
	directoryVersion: number
}

export const emptyLiveState: LiveState = {
	seq: 0,
	alert: null,
	lastEnded: null,
	replies: [],
	helpRequests: [],
	attendance: [],
	deliveries: [],
	late: { helpRequests: [], attendance: [] },
	directoryVersion: 0,
}
