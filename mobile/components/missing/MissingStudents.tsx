import { needingAttention } from "@musterbell/core/live/urgentFirst"
import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { entryKey } from "@musterbell/core/rules/studentStatus"
import { type ReactElement, useState } from "react"
import { useStores } from "../../contexts/StoresContext"
import { useNarrow } from "../../contexts/TextScale"
import { attendanceLook } from "../../helpers/alertLook"
import { foundWords, missingWords } from "../../helpers/countingWords"
import { theme } from "../../helpers/theme"
import { useAttendance } from "../../hooks/useAttendance"
import { useRoster } from "../../hooks/useRoster"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { ListRow } from "../ui/ListRow"
import { ShortList } from "../ui/ShortList"

/** Everyone sees who is missing, since the child may be with them, and who has been found, so as to stop looking. */
export function MissingStudents(): ReactElement | null {
	const { responder } = useStores()
	const { details } = useRoster()
	const narrow = useNarrow()
	const [claimed, setClaimed] = useState<AttendanceEntry | null>(null)
	const attendance = useAttendance()
	const missing = needingAttention(attendance).filter((entry) => entry.status === "missing")
	const found = attendance.filter((entry) => entry.wasMissing && entry.status !== "missing" && !entry.wasMissingLate)
	if (missing.length + found.length === 0) return null

	function underGradeAndClass({ studentId }: AttendanceEntry, words: string): string {
		return [details.get(studentId)?.text, words].filter(Boolean).join("\n")
	}

	function handleConfirm(entry: AttendanceEntry): void {
		responder.markFound(entry)
		setClaimed(null)
	}

	function renderEntry(entry: AttendanceEntry, index: number): ReactElement {
		const { studentName } = entry
		const withMe = (
			<Button
				compact
				variant="secondary"
				label="With me"
				accessibilityLabel={`With me: ${studentName}`}
				onPress={() => setClaimed(entry)}
			/>
		)
		return entry.status === "missing" ? (
			<ListRow
				key={entryKey(entry)}
				divider={index > 0}
				icon={narrow ? undefined : attendanceLook.missing.icon}
				tint={attendanceLook.missing}
				title={`${studentName} is missing`}
				subtitle={underGradeAndClass(entry, missingWords(entry))}
				right={withMe}
			/>
		) : (
			<ListRow
				key={entryKey(entry)}
				divider={index > 0}
				icon="checkmark"
				tint={theme.tints.greenSoft}
				title={`${studentName} is no longer missing`}
				subtitle={foundWords(entry)}
			/>
		)
	}

	return (
		<Card rows>
			<ShortList items={[...missing, ...found]} first={missing.length + 2} renderItem={renderEntry} />
			{claimed && (
				<ConfirmSheet
					title={`Is ${claimed.studentName} with you?`}
					message={underGradeAndClass(claimed, "Everyone will stop looking.")}
					confirmLabel="Yes, with me"
					cancelLabel="No"
					onConfirm={() => handleConfirm(claimed)}
					onClose={() => setClaimed(null)}
				/>
			)}
		</Card>
	)
}
