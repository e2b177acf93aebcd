import type { LiveEvent } from "@musterbell/core/contract/events"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"

export function requestEvent(request: HelpRequest): LiveEvent {
	return { name: request.status === "open" ? "help:opened" : "help:cleared", schoolId: request.schoolId, request }
}
