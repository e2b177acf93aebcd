import type { ReactElement } from "react"
import type { AttendanceSheet } from "../../hooks/useAttendanceSheet"
import { StudentPicker } from "../missing/StudentPicker"
import { Button } from "../ui/Button"

export function AddStudentsSheet({ sheet, onClose }: { sheet: AttendanceSheet; onClose: () => void }): ReactElement {
	function handlePick(studentId: string): void {
		const row = sheet.rows.find(({ student }) => student.id === studentId)
		if (!row) sheet.edit({ [studentId]: { status: "present" } })
		else if (!row.sent) sheet.edit({ [studentId]: undefined })
	}

	return (
		<StudentPicker
			title="Who else is with you?"
			without={sheet.schoolClass?.studentIds}
			selected={sheet.rows.map(({ student }) => student.id)}
			onPick={handlePick}
			onClose={onClose}
			footer={<Button label="Done" onPress={onClose} />}
		/>
	)
}
