import { percentOf } from "@musterbell/core/lib/percentOf"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"

/** Hidden from screen readers: it always stands beside its own figures. */
export function ProgressBar({ value, total }: { value: number; total: number }): ReactElement {
	return (
		<View aria-hidden style={styles.track}>
			<View style={[styles.bar, { width: `${percentOf(value, total)}%` }]} />
		</View>
	)
}

const styles = StyleSheet.create({
	track: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.border, overflow: "hidden" },
	bar: { height: 8, backgroundColor: theme.colors.green },
})
