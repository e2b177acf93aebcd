import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLargeText } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

export type HeaderProps = { title: string; subtitle?: string | null; onBack?: () => void; right?: ReactNode }

export function Header({ title, subtitle, onBack, right }: HeaderProps): ReactElement {
	const insets = useSafeAreaInsets()
	// With large text the title needs the whole line, so what was beside it moves down.
	const largeText = useLargeText()

	return (
		<View style={[styles.header, { paddingTop: insets.top + theme.spacing.sm }]}>
			{onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />}
			<View style={styles.words}>
				<Text
					variant="title"
					role="heading"
					aria-level={1}
					numberOfLines={2}
					maxFontSizeMultiplier={theme.pinnedTextScale}
				>
					{title}
				</Text>
				<View style={styles.line}>
					{!!subtitle && (
						<Text
							variant="small"
							muted
							numberOfLines={2}
							maxFontSizeMultiplier={theme.pinnedTextScale}
							style={styles.subtitle}
						>
							{subtitle}
						</Text>
					)}
					{largeText && right}
				</View>
			</View>
			{!largeText && right}
		</View>
	)
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: 20,
		paddingBottom: theme.spacing.sm,
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
	},
	back: { marginLeft: -theme.spacing.md, marginRight: -theme.spacing.xs },
	line: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xs },
	subtitle: { flex: 1 },
	words: { flex: 1, minHeight: theme.target, justifyContent: "center" },
})
