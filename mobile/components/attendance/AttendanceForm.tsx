import { counted, dotted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import { faultIn, type SheetRow } from "@musterbell/core/rules/attendanceSheet"
import { type ReactElement, useRef, useState } from "react"
import type { FlatList } from "react-native"
import { useNarrow } from "../../contexts/TextScale"
import { useAttendanceSheet } from "../../hooks/useAttendanceSheet"
import { useCramped } from "../../hooks/useCramped"
import { useRoster } from "../../hooks/useRoster"
import { OfflineStrip } from "../live/OfflineStrip"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { Message } from "../ui/Message"
import { Screen } from "../ui/Screen"
import { AddStudentsSheet } from "./AddStudentsSheet"
import { ClassPicker } from "./ClassPicker"
import { AttendanceList } from "./AttendanceList"
import { AttendanceSummary } from "./AttendanceSummary"

export function AttendanceForm({ alert, onBack }: { alert: Alert; onBack: () => void }): ReactElement {
	const roster = useRoster()
	const sheet = useAttendanceSheet(alert, roster)
	const cramped = useCramped()
	const narrow = useNarrow()
	const [picking, pick] = useState<"class" | "students" | null>(sheet.classId ? null : "class")
	const list = useRef<FlatList<SheetRow>>(null)

	function handleClass(classId: string): void {
		sheet.chooseClass(classId)
		pick(null)
	}

	function handleSend(): void {
		const index = sheet.rows.findIndex(faultIn)
		if (index < 0) sheet.send()
		else list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false })
	}

	const classButton = narrow ? (
		<IconButton outlined icon="swap-horizontal" label="Change class" onPress={() => pick("class")} />
	) : (
		<Button
			compact
			variant="secondary"
			label="Class"
			accessibilityLabel="Change class"
			trailingIcon="chevron-down"
			onPress={() => pick("class")}
		/>
	)
	const strips = (
		<>
			<OfflineStrip note={cramped ? "" : "Marks will wait as pending."} />
			{alert.status === "ended" && (
				<Message strip kind="info" title="The alert has ended." text={cramped ? "" : "You can still send."} />
			)}
		</>
	)
	const summary = <AttendanceSummary sheet={sheet} />
	const handedIn = sheet.stage === "pending" || sheet.stage === "sent"
	const footer = sheet.rows.length > 0 && (
		<>
			{!cramped && summary}
			{handedIn && sheet.rows.every((row) => row.status) ? (
				<Button label="Done" variant="secondary" onPress={onBack} />
			) : (
				<Button label="Send attendance" disabled={handedIn || sheet.stage === "blank"} onPress={handleSend} />
			)}
		</>
	)

	return (
		<Screen
			title="Attendance"
			subtitle={dotted(sheet.schoolClass?.name ?? "No class", counted(sheet.rows.length, "student"))}
			onBack={onBack}
			right={classButton}
			strips={strips}
			footer={footer}
			scroll={false}
		>
			<AttendanceList
				ref={list}
				key={sheet.schoolClass?.id}
				sheet={sheet}
				details={roster.details}
				onAdd={() => pick("students")}
				foot={cramped ? summary : null}
			/>
			{picking === "class" && (
				<ClassPicker classes={roster.classes} classId={sheet.classId} onPick={handleClass} onClose={() => pick(null)} />
			)}
			{picking === "students" && <AddStudentsSheet sheet={sheet} onClose={() => pick(null)} />}
		</Screen>
	)
}
