import type { AlertType } from "@musterbell/core/model/alert"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { Icon } from "../ui/Icon"
import { Text } from "../ui/Text"
import { HoldToSend } from "./HoldToSend"

type Props = { type: AlertType; subject: string; onSend: () => void }

export function HoldButton({ type, subject, onSend }: Props): ReactElement {
	const { fill, ink, icon } = alertLook[type]
	const label = `Hold to send ${subject}`

	return (
		<HoldToSend subject={subject} label={label} onSend={onSend} style={[styles.button, { backgroundColor: fill }]}>
			{(coaching) => (
				<>
					<Icon name={icon} size={28} color={ink} />
					<View style={styles.words}>
						<Text variant="heading" color={ink}>
							{label}
						</Text>
						<Text variant="small" color={ink}>
							{coaching ?? "1.5 seconds. Let go to cancel."}
						</Text>
					</View>
				</>
			)}
		</HoldToSend>
	)
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		padding: theme.spacing.md,
		borderRadius: theme.radius.lg,
		...theme.focusRing,
	},
	words: { flex: 1 },
})
