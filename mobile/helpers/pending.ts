import type { Tap } from "@musterbell/core/contract/replies"
import type { Alert } from "@musterbell/core/model/alert"
import type { AttendanceEntry, Mark } from "@musterbell/core/model/attendance"
import type { Student } from "@musterbell/core/model/student"
import type { User } from "@musterbell/core/model/user"
import { tellsOfTrouble } from "@musterbell/core/rules/chips"
import { attendanceFrom, entryKey, standingMarks } from "@musterbell/core/rules/studentStatus"
import type { QueueItem } from "../stores/queue"

// What shows as pending is read from the queue itself, and laid over what the server has said.

/** The taps that will count for this alert once they arrive. */
export function pendingTaps(items: QueueItem[], alert: Alert): Tap[] {
	return items.flatMap((item) => {
		if (item.type !== "tap" || item.during.incidentId !== alert.incidentId) return []
		return item.during.alertId === alert.id || tellsOfTrouble(item.tap.kind) ? item.tap : []
	})
}

export function pendingMarks(items: QueueItem[], me: Pick<User, "id" | "name">, roster: Student[]): Mark[] {
	const sheets = items.filter((item) => item.type === "sheet")
	const students = new Map(sheets.length > 0 ? roster.map((student) => [student.id, student]) : [])
	const by = { markedBy: me.id, markedByName: me.name, roomId: null, roomName: null }

	return sheets.flatMap(({ during, sheet, queuedAt }) =>
		sheet.marks.map(({ location = null, resolves = [], ...mark }) => {
			const { name = "A student", grade = "" } = students.get(mark.studentId) ?? {}
			const said = { ...mark, location, resolves, studentName: name, grade, classId: sheet.classId ?? null }
			return { ...said, ...during, ...by, markedAt: queuedAt, late: false }
		}),
	)
}

/** Where the students will stand once these marks have arrived. */
export function withPendingMarks(entries: AttendanceEntry[], pending: Mark[]): AttendanceEntry[] {
	if (pending.length === 0) return entries
	const touched = new Set(pending.map(entryKey))
	const markIds = new Set(pending.map((mark) => mark.id))
	const earlier = entries.filter((entry) => touched.has(entryKey(entry))).flatMap(standingMarks)
	// The socket can bring a mark back a moment before it leaves the queue.
	const foreseen = attendanceFrom([...earlier.filter((mark) => !markIds.has(mark.id)), ...pending])
	return [
		...entries.filter((entry) => !touched.has(entryKey(entry))),
		...foreseen.map((entry): AttendanceEntry => ({ ...entry, syncState: "pending" })),
	]
}

/** Something that the office must hear of now, by phone if need be. */
export function isUrgent(item: QueueItem): boolean {
	if (item.type === "tap") return item.tap.selected && tellsOfTrouble(item.tap.kind)
	return item.type === "sheet" && item.sheet.marks.some((mark) => mark.status === "missing")
}
