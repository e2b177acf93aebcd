import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type Tone } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

type Props = { label: string; icon?: IconName; tone?: Tone }

export function Pill({ label, icon, tone = theme.tones.greySoft }: Props): ReactElement {
	return (
		<View style={[styles.pill, { backgroundColor: tone.fill }]}>
			{icon && <Icon name={icon} size={14} color={tone.ink} />}
			<Text variant="caption" bold color={tone.ink} style={styles.label}>
				{label}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	pill: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xxs,
		paddingHorizontal: 10,
		paddingVertical: theme.spacing.xxs,
		borderRadius: theme.radius.pill,
	},
	label: { flexShrink: 1 },
})
