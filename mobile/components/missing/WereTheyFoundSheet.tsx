import { dotted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { type ReactElement, useState } from "react"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { toggled } from "../../helpers/toggled"
import { useRoster } from "../../hooks/useRoster"
import { Button } from "../ui/Button"
import { Chip } from "../ui/Chip"
import { Sheet } from "../ui/Sheet"

type Props = {
	alert: Alert
	/** Those whom this person reported, and who are still missing. */
	entries: AttendanceEntry[]
	onReportMore: () => void
	onClose: () => void
}

export function WereTheyFoundSheet({ alert, entries, onReportMore, onClose }: Props): ReactElement {
	const { responder } = useStores()
	const { details } = useRoster()
	// Each is ticked by hand: a stray tap must not find a child who is still out there.
	const [ticked, setTicked] = useState<string[]>([])
	const found = entries.filter((entry) => ticked.includes(entry.studentId))

	function handleWithdraw(): void {
		responder.tap(alert, { kind: "studentsMissing", selected: false })
		onClose()
	}

	function handleFound(): void {
		found.forEach(responder.markFound)
		if (found.length === entries.length) handleWithdraw()
		else onClose()
	}

	const answers = (
		<>
			<Button label="Yes, found" variant="success" disabled={found.length === 0} onPress={handleFound} />
			<Button label="No, still missing" variant="secondary" onPress={onClose} />
		</>
	)

	return (
		<Sheet
			title="Were they found?"
			subtitle="Tick who was found. The rest stay missing."
			onClose={onClose}
			footer={answers}
		>
			{entries.map(({ studentId, studentName }) => {
				const detail = details.get(studentId)
				return (
					<Chip
						key={studentId}
						label={dotted(studentName, detail?.hasNamesake && detail.text)}
						icon={ticked.includes(studentId) ? "checkbox" : "square-outline"}
						tint={theme.tints.greenSoft}
						selected={ticked.includes(studentId)}
						onPress={() => setTicked(toggled(ticked, studentId))}
					/>
				)
			})}
			<Button compact label="Report another student" icon="add" variant="secondary" onPress={onReportMore} />
			<Button compact label="Withdraw the reply only" variant="quiet" onPress={handleWithdraw} />
		</Sheet>
	)
}
