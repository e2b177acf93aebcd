import type { MarkBody } from "@musterbell/core/contract/attendance"
import type { Alert } from "@musterbell/core/model/alert"
import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import type { ChipChange } from "@musterbell/core/rules/chips"
import { schoolDay } from "@musterbell/core/rules/schoolDay"
import { missingMarkIds } from "@musterbell/core/rules/studentStatus"
import type { During, Errand, Queue } from "./queue"

type NewMark = Omit<MarkBody, "id">

/** What a person tells the office. It all goes through the queue, so it never fails and never waits. */
export interface Responder {
	tap(alert: Alert, change: ChipChange): void
	/** `chip` is turned on after the marks, and is stored together with them. */
	sendMarks(alert: Alert, marks: NewMark[], also: { classId?: string; chip?: ChipChange["kind"] }): void
	/** Answers the reports that `entry` shows, and no later one. */
	markFound(entry: AttendanceEntry): void
	move(roomId: string, timeZone: string): void
}

export function createResponder(queue: Queue, newId: () => string): Responder {
	function during({ schoolId, incidentId, isDrill }: Omit<During, "alertId">, alertId: string): During {
		return { schoolId, incidentId, isDrill, alertId }
	}

	function tapOf(alert: Alert, change: ChipChange): Errand {
		return { type: "tap", during: during(alert, alert.id), tap: { ...change, id: newId() } }
	}

	function sheetOf(during: During, marks: NewMark[], classId?: string): Errand {
		return { type: "sheet", during, sheet: { classId, marks: marks.map((mark) => ({ ...mark, id: newId() })) } }
	}

	return {
		tap: (alert, change) => queue.add(tapOf(alert, change)),
		sendMarks(alert, marks, { classId, chip }) {
			queue.add(
				...(marks.length > 0 ? [sheetOf(during(alert, alert.id), marks, classId)] : []),
				...(chip ? [tapOf(alert, { kind: chip, selected: true })] : []),
			)
		},
		markFound(entry) {
			const found = { studentId: entry.studentId, status: "present", resolves: missingMarkIds(entry) } as const
			queue.add(sheetOf(during(entry, entry.alertId), [found]))
		},
		move: (roomId, timeZone) => queue.add({ type: "move", roomId, until: schoolDay(new Date(), timeZone).ends }),
	}
}
