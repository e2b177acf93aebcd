import {
	changeLocation,
	changeStatus,
	type Edits,
	faultIn,
	type SheetRow,
} from "@musterbell/core/rules/attendanceSheet"
import type { AttendanceStatus } from "@musterbell/core/model/attendance"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { attendanceLook } from "../../helpers/alertLook"
import { progressOf } from "../../helpers/countingWords"
import { widestWord } from "../../helpers/textFit"
import { theme } from "../../helpers/theme"
import { Text } from "../ui/Text"
import { TextField } from "../ui/TextField"
import { StatusPicker } from "./StatusPicker"

type Props = {
	row: SheetRow
	/** Tells a namesake, or a student from another class, apart. */
	detail?: string
	first: boolean
	last: boolean
	onEdit: (edits: Edits) => void
}

export function AttendanceRow({ row, detail, first, last, onEdit }: Props): ReactElement {
	const textScale = useTextScale()
	const [justChanged, setJustChanged] = useState(false)
	const { student, status } = row
	const look = status && attendanceLook[status]
	const own = row.edit ?? row.sent
	const sentLocation = status === "elsewhere" && !row.edit && own?.location
	const nameWidth = Math.max(100, widestWord(student.name, theme.fontSize.md))
	const progress = progressOf(row)

	function handleChange(chosen: AttendanceStatus): void {
		setJustChanged(true)
		onEdit(changeStatus(row, chosen))
	}

	return (
		<View style={[styles.paper, first && styles.first, last && styles.last]}>
			<View style={[styles.row, !first && styles.divider]}>
				<View style={[styles.words, { flexBasis: nameWidth * textScale }]}>
					<Text bold>{student.name}</Text>
					{!!detail && (
						<Text variant="caption" muted>
							{detail}
						</Text>
					)}
					<Text variant="small" muted>
						<Text variant="small" muted color={look?.fill}>
							{sentLocation || (look?.label ?? "Not marked")}
						</Text>
						{progress && ` · ${progress}`}
					</Text>
				</View>
				<StatusPicker name={student.name} value={status} onChange={handleChange} />
				{own?.status === "elsewhere" && (row.edit || justChanged) && (
					<View style={styles.where}>
						<TextField
							label={`Where is ${student.name}?`}
							placeholder="Such as the nurse's office"
							value={own.location ?? ""}
							onChangeText={(location) => onEdit(changeLocation(row, location))}
							error={faultIn(row)}
							autoFocus={justChanged}
							onBlur={() => setJustChanged(false)}
							enterKeyHint="done"
						/>
					</View>
				)}
			</View>
		</View>
	)
}

const { colors, radius, spacing } = theme

const styles = StyleSheet.create({
	paper: { paddingLeft: spacing.md, paddingRight: spacing.sm, backgroundColor: colors.surface },
	first: { paddingTop: spacing.xxs, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
	last: { paddingBottom: spacing.xxs, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xxs, paddingVertical: spacing.xs },
	divider: { borderTopWidth: 1, borderTopColor: colors.sunken },
	// The name takes the spare width. On a narrow phone the picker wraps below it, and then fills the line.
	words: { flexGrow: 1000, flexShrink: 1 },
	where: { width: "100%", paddingVertical: spacing.xxs },
})
