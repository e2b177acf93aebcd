import { counted } from "@musterbell/core/lib/words"
import type { SheetAnswer } from "@musterbell/core/contract/attendance"
import type { Reply } from "@musterbell/core/model/reply"
import type { Me } from "@musterbell/core/model/user"
import { errandName } from "../helpers/countingWords"
import type { BaseStores } from "./base"
import type { NoticesStore } from "./notices"
import type { Courier, QueueItem } from "./queue"

/** Takes queued items to the server. Each answer is applied before its item leaves the queue, so nothing flickers. */
export function createCourier({ api, live, session, user }: BaseStores, notices: Pick<NoticesStore, "tell">): Courier {
	async function deliverTap({ during, tap }: QueueItem & { type: "tap" }): Promise<void> {
		const reply = await api.post<Reply>(`/alerts/${during.alertId}/reply`, tap)
		live.apply({ name: "reply:updated", schoolId: during.schoolId, reply })
		// On a poor link this answer can be the first word that the alert has changed.
		if (reply.alertId !== during.alertId) void live.refresh(during.schoolId)
	}

	async function deliverSheet({ during, sheet }: QueueItem & { type: "sheet" }): Promise<void> {
		const answer = await api.post<SheetAnswer>(`/alerts/${during.alertId}/attendance`, sheet)
		live.apply({ name: "attendance:marked", schoolId: during.schoolId, markedBy: user.id, entries: answer.attendance })
		if (answer.unknownStudentIds.length === 0) return
		notices.tell({
			title: `${counted(answer.unknownStudentIds.length, "student")} could not be marked`,
			body: "They are no longer on the roster. Your other marks were sent.",
		})
	}

	async function deliverMove({ roomId, until }: QueueItem & { type: "move" }): Promise<void> {
		// Yesterday's room must not become the origin of today's alert.
		if (Date.parse(until) <= Date.now()) return
		await session.setUser(await api.patch<Me>("/me", { currentRoomId: roomId }))
	}

	return {
		deliver(item) {
			if (item.type === "move") return deliverMove(item)
			return item.type === "tap" ? deliverTap(item) : deliverSheet(item)
		},
		onRefused: (item, refusal) => notices.tell({ title: `Not sent: ${errandName(item)}`, body: refusal.message }),
	}
}
