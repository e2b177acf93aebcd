import { percentOf } from "@musterbell/core/live/counts"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"

type Props = { label: string; value: number; total: number }

export function ProgressBar({ label, value, total }: Props): ReactElement {
	const percent = percentOf(value, total)
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View style={[styles.bar, { width: `${percent}%` }]} />
		</View>
	)
}

const styles = StyleSheet.create({
	track: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.border, overflow: "hidden" },
	bar: { height: 8, backgroundColor: theme.colors.green },
})
