import { announce } from "@musterbell/core/rules/announcement"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useLargeText } from "../../contexts/TextScale"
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
	const largeText = useLargeText()
	if (!alert) return null
	const { fill, ink, icon } = alertLook[alert.type]
	const { name, place } = announce(alert)

	return (
		<View style={[styles.strip, { backgroundColor: fill }]}>
			{!largeText && <Icon name={icon} size={18} color={ink} />}
			<Text bold color={ink} numberOfLines={2} style={styles.words}>
				{name} · {place}
			</Text>
			{alert.isDrill && <DrillPill />}
			{!largeText && (
				<Text bold color={ink}>
					<Elapsed since={alert.startedAt} />
				</Text>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	strip: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.gutter,
		paddingVertical: 10,
	},
	words: { flex: 1 },
})
