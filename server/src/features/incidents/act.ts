import type { Alert } from "@musterbell/core/model/alert"
import type { Mark } from "@musterbell/core/model/attendance"
import type { Actor, Place } from "../auth/authenticate"

/** Who did something, when, and during which alert. */
export interface Act {
	alert: Alert
	actor: Actor
	at: string
}

/** The columns that tie a mark or a help request to its alert. */
export function during(alert: Alert): Pick<Mark, "schoolId" | "incidentId" | "alertId" | "isDrill"> {
	return { schoolId: alert.schoolId, incidentId: alert.incidentId, alertId: alert.id, isDrill: alert.isDrill }
}

/** The columns that sign a line of the log. */
export function signedBy({ id, name, roomId, roomName }: Actor): Place & { actorId: string; actorName: string } {
	return { actorId: id, actorName: name, roomId, roomName }
}
