import type { SheetRow } from "@musterbell/core/rules/attendanceSheet"
import type { ReactElement, RefObject } from "react"
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native"
import type { StudentDetails } from "../../helpers/roster"
import { theme } from "../../helpers/theme"
import type { AttendanceSheet } from "../../hooks/useAttendanceSheet"
import { BlankSlate } from "../ui/BlankSlate"
import { FormScroll } from "../ui/FormScroll"
import { screenStyles } from "../ui/Screen"
import { AttendanceRow } from "./AttendanceRow"
import { AttendanceActions } from "./AttendanceActions"

type Props = {
	ref: RefObject<FlatList<SheetRow> | null>
	sheet: AttendanceSheet
	details: StudentDetails
	foot: ReactElement | null
	onAdd: () => void
}

export function AttendanceList({ ref, sheet, details, foot, onAdd }: Props): ReactElement {
	function renderRow({ item: row, index }: ListRenderItemInfo<SheetRow>): ReactElement {
		const detail = details.get(row.student.id)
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

	const nobody = (
		<BlankSlate
			icon="people"
			title="Who is with you?"
			message="Choose a class, or add students one by one."
			action={{ label: "Add a student", icon: "person-add-outline", onPress: onAdd }}
		/>
	)

	return (
		<FlatList
			ref={ref}
			data={sheet.rows}
			keyExtractor={(row) => row.student.id}
			renderItem={renderRow}
			initialNumToRender={35}
			renderScrollComponent={(props) => <FormScroll {...props} />}
			onScrollToIndexFailed={({ index, averageItemLength }) =>
				ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
			}
			contentContainerStyle={[screenStyles.content, styles.joined]}
			ListHeaderComponent={sheet.rows.length > 0 ? <AttendanceActions sheet={sheet} onAdd={onAdd} /> : null}
			ListEmptyComponent={nobody}
			ListFooterComponent={foot}
			ListFooterComponentStyle={styles.foot}
		/>
	)
}

const styles = StyleSheet.create({
	joined: { gap: 0 },
	foot: { gap: theme.spacing.xs, paddingTop: theme.spacing.sm },
})
