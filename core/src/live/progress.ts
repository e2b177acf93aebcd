import type { AttendanceEntry } from "../model/attendance"
import type { Reply } from "../model/reply"
import { percentOf } from "../lib/percentOf"

/** How an alert is going, as the district sees it. */
export interface Progress {
	replyPercent: number
	missingCount: number
}

export function progressOf(
	staff: { userId: string }[],
	replies: Pick<Reply, "userId" | "kinds">[],
	attendance: AttendanceEntry[],
): Progress {
	// Someone who has withdrawn every chip has not replied.
	const replied = new Set(replies.filter(({ kinds }) => kinds.length > 0).map(({ userId }) => userId))
	return {
		replyPercent: percentOf(staff.filter(({ userId }) => replied.has(userId)).length, staff.length),
		missingCount: attendance.filter(({ status }) => status === "missing").length,
	}
}
