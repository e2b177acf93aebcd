import type { Alert } from "@musterbell/core/model/alert"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import { type Edits, type SheetRow, sheetRows } from "@musterbell/core/rules/attendanceSheet"
import { useStores } from "../contexts/StoresContext"
import { type Roster, teaches } from "../helpers/roster"
import { NO_CLASS } from "../stores/drafts"
import { useAttendance } from "./useAttendance"
import { useDraft } from "./useDraft"

export interface AttendanceSheet {
	/** Null while someone with several classes, or none, has yet to say which is with them. */
	classId: string | null
	schoolClass: SchoolClass | undefined
	preMarked: boolean
	rows: SheetRow[]
	stage: "blank" | "unsent" | "pending" | "sent"
	chooseClass: (classId: string) => void
	edit: (edits: Edits) => void
	send: () => void
}

function stageOf(rows: SheetRow[]): AttendanceSheet["stage"] {
	if (rows.some((row) => row.edit)) return "unsent"
	if (rows.some((row) => row.entry?.syncState === "pending")) return "pending"
	return rows.some((row) => row.sent) ? "sent" : "blank"
}

export function useAttendanceSheet(alert: Alert, { classes, students }: Roster): AttendanceSheet {
	const { responder, user } = useStores()
	const [draft, revise] = useDraft(alert.incidentId)
	const attendance = useAttendance().filter((entry) => entry.incidentId === alert.incidentId)

	const [ownClass, ...otherOwn] = classes.filter((each) => teaches(user.id, each))
	const classId = draft.classId ?? (ownClass && otherOwn.length === 0 ? ownClass.id : null)
	const key = classId ?? NO_CLASS
	const schoolClass = classes.find(({ id }) => id === classId)
	// After End the device no longer knows who was missing.
	const preMarked = draft.preMarked && alert.status === "active"
	const edits = draft.editsByClass[key] ?? {}
	const rows = sheetRows({ userId: user.id, roster: students, schoolClass, attendance, edits, preMarked })

	return {
		classId,
		schoolClass,
		preMarked,
		rows,
		stage: preMarked ? "unsent" : stageOf(rows),
		chooseClass: (chosen) => revise(() => ({ classId: chosen })),
		edit: (changes) =>
			revise(({ editsByClass }) => ({
				classId: key,
				editsByClass: { ...editsByClass, [key]: { ...editsByClass[key], ...changes } },
			})),
		send() {
			const marks = rows.flatMap(({ student, edit }) => (edit ? { ...edit, studentId: student.id } : []))
			responder.sendSheet(alert, marks, { classId: schoolClass?.id, accountedFor: preMarked })
			revise(({ editsByClass }) => ({ preMarked: false, editsByClass: { ...editsByClass, [key]: {} } }))
		},
	}
}
