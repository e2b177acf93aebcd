import { announce } from "@musterbell/core/rules/announcement"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useAlert } from "../../hooks/useAlert"
import { DrillPill } from "../alerts/DrillPill"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"
import { Elapsed } from "./Elapsed"

/** Keeps the alert in force in sight on a screen that is about something else. */
export function AlertStrip(): ReactElement | null {
	const alert = useAlert()
	const textScale = useTextScale()
	if (!alert) return null
	const { fill, ink, icon } = alertLook[alert.type]
	const { name, place } = announce(alert)

	return (
		<View style={[styles.strip, { backgroundColor: fill }]}>
			<View style={[styles.part, styles.what, { flexBasis: 190 * textScale }]}>
				<Icon name={icon} size={18} color={ink} />
				<Text bold color={ink} style={styles.words}>
					{name} · {place}
				</Text>
			</View>
			<View style={styles.part}>
				{alert.isDrill && <DrillPill />}
				<Text bold color={ink}>
					<Elapsed since={alert.startedAt} />
				</Text>
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	strip: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: theme.spacing.xs,
		paddingHorizontal: 20,
		paddingVertical: 10,
	},
	part: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xs },
	what: { flexGrow: 1, flexShrink: 1 },
	words: { flex: 1 },
})
