import { counted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import type { ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { attendanceLook } from "../../helpers/alertLook"
import { toggled } from "../../helpers/toggled"
import { useDirectory } from "../../hooks/useDirectory"
import { useDraft } from "../../hooks/useDraft"
import { useSqueezed } from "../../hooks/useSpace"
import { Button } from "../ui/Button"
import { Text } from "../ui/Text"
import { StudentPicker } from "./StudentPicker"

export function ReportMissingSheet({ alert, onClose }: { alert: Alert; onClose: () => void }): ReactElement {
	const { responder } = useStores()
	const [{ classId, toReport }, revise] = useDraft(alert.incidentId)
	const squeezed = useSqueezed()
	const names = useDirectory()?.students.flatMap(({ id, name }) => (toReport.includes(id) ? name : []))

	function handleClose(): void {
		revise(() => ({ toReport: [] }))
		onClose()
	}

	function handleReport(): void {
		responder.reportMissing(alert, toReport)
		handleClose()
	}

	// A substitute may be a head short and not know whose.
	const unnamed = <Button label="Report without a name" variant="secondary" onPress={handleReport} />
	const named = (
		<>
			{!squeezed && (
				<Text variant="small" muted center numberOfLines={2}>
					{names?.join(", ")}
				</Text>
			)}
			<Button
				label={`Report ${counted(toReport.length, "student")} missing`}
				tint={attendanceLook.missing}
				onPress={handleReport}
			/>
		</>
	)

	return (
		<StudentPicker
			title="Who is missing?"
			classId={classId}
			selected={toReport}
			dirty={toReport.length > 0}
			onPick={(studentId) => revise((draft) => ({ toReport: toggled(draft.toReport, studentId) }))}
			onClose={handleClose}
			footer={toReport.length > 0 ? named : unnamed}
		/>
	)
}
