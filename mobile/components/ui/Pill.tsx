import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme, type Tint } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"

type Props = { label: string; icon?: IconName; tint?: Tint }

export function Pill({ label, icon, tint = theme.tints.greySoft }: Props): ReactElement {
	return (
		<View style={[styles.pill, { backgroundColor: tint.fill }]}>
			{icon && <Icon name={icon} size={14} color={tint.ink} />}
			<Text variant="caption" bold color={tint.ink} style={styles.label}>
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
