import type { MarkBody } from "@musterbell/core/contract/attendance"
import type { Alert } from "@musterbell/core/model/alert"
import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import type { ChipChange } from "@musterbell/core/rules/chips"
import { schoolDay } from "@musterbell/core/rules/schoolDay"
import { missingMarkIds } from "@musterbell/core/rules/studentStatus"
import { type Drafts, withoutEditsOf } from "./drafts"
import type { During, Errand, Queue } from "./queue"

type NewMark = Omit<MarkBody, "id">

/** What a person tells the office. It all goes through the queue, so it never fails and never waits. */
export interface Responder {
	tap(alert: Alert, change: ChipChange): void
	sendSheet(alert: Alert, marks: NewMark[], sheet: { classId?: string; accountedFor: boolean }): void
	reportMissing(alert: Alert, studentIds: string[]): void
	/** Answers the reports that `entry` shows, and no later one. */
	markFound(entry: AttendanceEntry): void
	move(roomId: string, timeZone: string): void
}

export function createResponder(queue: Queue, drafts: Drafts, newId: () => string): Responder {
	function during({ schoolId, incidentId, isDrill }: Omit<During, "alertId">, alertId: string): During {
		return { schoolId, incidentId, isDrill, alertId }
	}

	function tapOf(alert: Alert, change: ChipChange): Errand {
		return { type: "tap", during: during(alert, alert.id), tap: { ...change, id: newId() } }
	}

	function sheetsOf(during: During, marks: NewMark[], classId?: string): Errand[] {
		if (marks.length === 0) return []
		return [{ type: "sheet", during, sheet: { classId, marks: marks.map((mark) => ({ ...mark, id: newId() })) } }]
	}

	return {
		tap: (alert, change) => queue.add(tapOf(alert, change)),
		sendSheet(alert, marks, { classId, accountedFor }) {
			const chip = accountedFor ? [tapOf(alert, { kind: "accountedFor", selected: true })] : []
			queue.add(...sheetsOf(during(alert, alert.id), marks, classId), ...chip)
		},
		reportMissing(alert, studentIds) {
			const marks = studentIds.map((studentId): NewMark => ({ studentId, status: "missing" }))
			queue.add(...sheetsOf(during(alert, alert.id), marks), tapOf(alert, { kind: "studentsMissing", selected: true }))
			drafts.change((draft) => withoutEditsOf(studentIds, draft))
		},
		markFound(entry) {
			const found: NewMark = { studentId: entry.studentId, status: "present", resolves: missingMarkIds(entry) }
			queue.add(...sheetsOf(during(entry, entry.alertId), [found]))
			drafts.change((draft) =>
				draft.incidentId === entry.incidentId ? withoutEditsOf([entry.studentId], draft) : draft,
			)
		},
		move: (roomId, timeZone) => queue.add({ type: "move", roomId, until: schoolDay(new Date(), timeZone).ends }),
	}
}
