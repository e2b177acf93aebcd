import type { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { useBottomInset } from "../../hooks/useBottomInset"
import { useWide } from "../../hooks/useWide"

export function NoticeDock({ children }: { children: ReactNode }): ReactElement {
	const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets()
	const paddingBottom = useBottomInset()
	const wide = useWide()

	return (
		<View role="region" aria-label="Notices" style={[styles.dock, { paddingLeft, paddingRight, paddingBottom }]}>
			<ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, wide && styles.row]}>
				{children}
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create({
	// However large the text, most of the screen stays the screen's.
	dock: {
		maxHeight: "40%",
		borderTopWidth: 1,
		borderTopColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
	},
	content: { gap: theme.spacing.xs, padding: theme.spacing.xs },
	row: { flexDirection: "row", justifyContent: "center" },
})
