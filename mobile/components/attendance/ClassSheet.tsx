import { counted, dotted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import type { SheetRow } from "@musterbell/core/rules/attendanceSheet"
import { type ReactElement, useRef, useState } from "react"
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native"
import { useAttendanceSheet } from "../../hooks/useAttendanceSheet"
import { useRoster } from "../../hooks/useRoster"
import { OfflineStrip } from "../live/OfflineStrip"
import { Button } from "../ui/Button"
import { EmptyState } from "../ui/EmptyState"
import { Message } from "../ui/Message"
import { Screen, screenStyles } from "../ui/Screen"
import { AddStudentsSheet } from "./AddStudentsSheet"
import { AttendanceRow } from "./AttendanceRow"
import { ClassPicker } from "./ClassPicker"
import { SendBar } from "./SendBar"
import { SheetActions } from "./SheetActions"

export function ClassSheet({ alert, onBack }: { alert: Alert; onBack: () => void }): ReactElement {
	const roster = useRoster()
	const sheet = useAttendanceSheet(alert, roster)
	const [picking, pick] = useState<"class" | "students" | null>(sheet.classId ? null : "class")
	const list = useRef<FlatList<SheetRow>>(null)
	const hasRows = sheet.rows.length > 0

	function handleClass(classId: string): void {
		sheet.chooseClass(classId)
		pick(null)
	}

	function renderRow({ item: row, index }: ListRenderItemInfo<SheetRow>): ReactElement {
		const detail = roster.details.get(row.student.id)
		return (
			<AttendanceRow
				row={row}
				detail={detail?.hasNamesake || !row.inClass ? detail?.text : undefined}
				first={index === 0}
				last={index === sheet.rows.length - 1}
				onEdit={sheet.edit}
			/>
		)
	}

	const strips = (
		<>
			<OfflineStrip note="Marks will wait as pending." />
			{alert.status === "ended" && <Message strip kind="info" title="The alert has ended." text="What you send is still kept." />}
		</>
	)
	const nobody = (
		<EmptyState
			icon="people"
			title="Who is with you?"
			message="Choose a class, or add students one by one."
			action={{ label: "Add a student", icon: "person-add-outline", onPress: () => pick("students") }}
		/>
	)
	const showRow = (index: number): void => list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false })

	return (
		<Screen
			title="Attendance"
			subtitle={dotted(sheet.schoolClass?.name ?? "No class", counted(sheet.rows.length, "student"))}
			onBack={onBack}
			right={<Button compact variant="secondary" label="Class" accessibilityLabel="Change class" trailingIcon="chevron-down" onPress={() => pick("class")} />}
			strips={strips}
			footer={hasRows && <SendBar sheet={sheet} onShowRow={showRow} onDone={onBack} />}
			scroll={false}
		>
			<FlatList
				ref={list}
				key={sheet.schoolClass?.id}
				data={sheet.rows}
				keyExtractor={(row) => row.student.id}
				renderItem={renderRow}
				initialNumToRender={35}
				keyboardShouldPersistTaps="handled"
				onScrollToIndexFailed={({ index, averageItemLength }) => list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })}
				contentContainerStyle={[screenStyles.content, styles.joined]}
				ListHeaderComponent={hasRows ? <SheetActions sheet={sheet} onAdd={() => pick("students")} /> : null}
				ListEmptyComponent={nobody}
			/>
			{picking === "class" && <ClassPicker classes={roster.classes} classId={sheet.classId} onPick={handleClass} onClose={() => pick(null)} />}
			{picking === "students" && <AddStudentsSheet sheet={sheet} onClose={() => pick(null)} />}
		</Screen>
	)
}

const styles = StyleSheet.create({ joined: { gap: 0 } })
