import type { AttendanceStatus } from "@musterbell/core/model/attendance"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { attendanceLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { Icon } from "../ui/Icon"
import { RadioGroup } from "../ui/RadioGroup"
import { Text } from "../ui/Text"
import { Touchable } from "../ui/Touchable"

type Props = { name: string; value: AttendanceStatus | null; onChange: (status: AttendanceStatus) => void }

const order: AttendanceStatus[] = ["present", "absent", "missing", "elsewhere"]
const unchosen = { fill: theme.colors.sunken, ink: theme.colors.muted }

export function StatusPicker({ name, value, onChange }: Props): ReactElement {
	return (
		<RadioGroup aria-label={name} style={styles.picker}>
			{order.map((status) => {
				const look = attendanceLook[status]
				const { fill, ink } = status === value ? look : unchosen
				return (
					<Touchable
						key={status}
						role="radio"
						aria-label={`${look.label}: ${name}`}
						aria-checked={status === value}
						onPress={() => onChange(status)}
						style={[styles.choice, { backgroundColor: fill }]}
					>
						<Icon name={look.icon} color={ink} />
					</Touchable>
				)
			})}
		</RadioGroup>
	)
}

/** The picker has room for icons alone. This gives each its word. */
export function StatusLegend(): ReactElement {
	return (
		<View aria-hidden style={styles.legend}>
			{order.map((status) => (
				<View key={status} style={styles.key}>
					<Icon name={attendanceLook[status].icon} size={14} color={attendanceLook[status].fill} />
					<Text variant="caption" bold muted>
						{attendanceLook[status].label}
					</Text>
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: theme.spacing.sm },
	key: { flexDirection: "row", alignItems: "center", gap: 2 },
	picker: { flexGrow: 1, flexDirection: "row", gap: theme.spacing.xxs },
	choice: {
		flexGrow: 1,
		width: theme.target,
		height: theme.target,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.sm,
		...theme.focusRing,
	},
})
