import { randomUUID } from "node:crypto"
import type { Alert, AlertType } from "@musterbell/core/model/alert"
import { detailsOf } from "@musterbell/core/rules/alertDetails"

export function sampleAlert(type: AlertType, changes: Partial<Alert> = {}): Alert {
	return {
		id: randomUUID(),
		schoolId: "school",
		schoolName: "Alder Creek Middle",
		incidentId: "incident",
		type,
		isDrill: false,
		brokeDrill: false,
		drillId: null,
		originRoomId: "room",
		originRoomName: "Room 104",
		senderId: "sender",
		senderName: "Lee Tran",
		joins: [],
		status: "active",
		startedAt: "2027-01-12T16:42:00.000Z",
		endedAt: null,
		outcome: null,
		...detailsOf({ type }),
		...changes,
	}
}
