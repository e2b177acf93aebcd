import { dotted } from "@musterbell/core/lib/words"
import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { can } from "@musterbell/core/rules/permissions"
import { standingMarks } from "@musterbell/core/rules/studentStatus"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { attendanceLook } from "../../helpers/alertLook"
import { markWords } from "../../helpers/officeWords"
import { theme } from "../../helpers/theme"
import { recentTime } from "../../helpers/time"
import { useTimeZone } from "../../hooks/useTimeZone"
import { useUser } from "../../hooks/useUser"
import { ListRow } from "../ui/ListRow"
import { Text } from "../ui/Text"
import { FoundButton } from "./FoundButton"

/** Only a missing student gets a strong colour, so that the eye goes there first. */
const tints = {
	missing: theme.tints.purple,
	elsewhere: theme.tints.blueSoft,
	absent: theme.tints.greySoft,
	present: theme.tints.greenSoft,
}

export const StudentRow = memo(function StudentRow({ entry }: { entry: AttendanceEntry }): ReactElement {
	const mayMark = can(useUser().role, "respond")
	const timeZone = useTimeZone()
	const { icon, label } = attendanceLook[entry.status]

	return (
		<ListRow
			divider
			icon={icon}
			tint={tints[entry.status]}
			title={dotted(entry.studentName, label, entry.wasMissingLate && entry.isDrill && "Drill")}
			right={mayMark && entry.status === "missing" && <FoundButton entry={entry} />}
		>
			{standingMarks(entry).map((mark) => (
				<View key={mark.id} style={styles.mark}>
					{!!markWords(mark, entry.status) && (
						<Text variant="small" style={styles.words}>
							{markWords(mark, entry.status)}&nbsp;·
						</Text>
					)}
					<Text variant="small" muted style={styles.words}>
						{mark.markedByName}, {recentTime(mark.markedAt, timeZone)}
					</Text>
				</View>
			))}
		</ListRow>
	)
})

const styles = StyleSheet.create({
	mark: { flexDirection: "row", flexWrap: "wrap", columnGap: theme.spacing.xxs },
	words: { flexShrink: 1 },
})
