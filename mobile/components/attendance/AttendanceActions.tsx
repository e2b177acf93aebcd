import { markAllPresent } from "@musterbell/core/rules/attendanceSheet"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import type { AttendanceSheet } from "../../hooks/useAttendanceSheet"
import { Button } from "../ui/Button"
import { Message } from "../ui/Message"
import { StatusLegend } from "./StatusPicker"

export function AttendanceActions({ sheet, onAdd }: { sheet: AttendanceSheet; onAdd: () => void }): ReactElement {
	const someAreAway = sheet.rows.some(({ status }) => status === "absent" || status === "elsewhere")
	const flexBasis = 170 * useTextScale()

	return (
		<View style={styles.actions}>
			{sheet.preMarked && <Message kind="info" title="Pre-marked present." text="Check, then send." />}
			<View style={styles.buttons}>
				<Button
					label={someAreAway ? "Mark rest present" : "Mark all present"}
					icon="checkmark-done"
					variant="success"
					onPress={() => sheet.edit(markAllPresent(sheet.rows))}
					style={[styles.wide, { flexBasis }]}
				/>
				<Button
					label="Add"
					accessibilityLabel="Add a student"
					icon="person-add-outline"
					variant="secondary"
					onPress={onAdd}
					style={styles.narrow}
				/>
			</View>
			<StatusLegend />
		</View>
	)
}

const styles = StyleSheet.create({
	actions: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
	wide: { flexGrow: 1000, flexShrink: 1, paddingHorizontal: theme.spacing.xs },
	narrow: { flexGrow: 1 },
})
