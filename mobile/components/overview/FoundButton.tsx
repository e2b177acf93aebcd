import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { missingMarkIds } from "@musterbell/core/rules/studentStatus"
import { useState, type ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useAction } from "../../hooks/useAction"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"

/** It asks first, because a missing child must never be made present by a stray tap. */
export function FoundButton({ entry }: { entry: AttendanceEntry }): ReactElement {
	const { api, newId } = useStores()
	const [asking, setAsking] = useState(false)

	const find = useAction(async () => {
		const mark = { id: newId(), studentId: entry.studentId, status: "present", resolves: missingMarkIds(entry) }
		await api.post(`/alerts/${entry.alertId}/attendance`, { marks: [mark] })
		setAsking(false)
	})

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
				busy={find.busy}
				error={find.error}
				onConfirm={find.run}
				onClose={() => setAsking(false)}
			/>
		</>
	)
}
