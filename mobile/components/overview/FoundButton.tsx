import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { useState, type ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { usePendingStudentIds } from "../../hooks/usePendingStudentIds"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Pill } from "../ui/Pill"

/** It asks first, because a missing child must never be made present by a stray tap. */
export function FoundButton({ entry }: { entry: AttendanceEntry }): ReactElement {
	const { responder } = useStores()
	const pending = usePendingStudentIds().has(entry.studentId)
	const [asking, setAsking] = useState(false)

	function handleConfirm(): void {
		responder.markFound(entry)
		setAsking(false)
	}

	if (pending) return <Pill label="Pending" icon="time" tint={theme.tints.amberSoft} />
	return (
		<>
			<Button
				compact
				variant="secondary"
				label="Found"
				accessibilityLabel={`Found ${entry.studentName}`}
				onPress={() => setAsking(true)}
			/>
			<ConfirmSheet
				visible={asking}
				title={`Has ${entry.studentName} been found?`}
				message="Staff will stop looking, and the student will count as present."
				confirmLabel="Yes, found"
				cancelLabel="Still missing"
				onConfirm={handleConfirm}
				onClose={() => setAsking(false)}
			/>
		</>
	)
}
