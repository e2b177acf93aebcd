import type { LiveEvent } from "@musterbell/core/contract/events"
import type { Reply } from "@musterbell/core/model/reply"

export function replyEvent(schoolId: string, reply: Reply): LiveEvent {
	return { name: "reply:updated", schoolId, reply }
}
