import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLargeText } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { IconButton } from "./IconButton"
import { ScreenTitle } from "./ScreenTitle"
import { Pinned, Text } from "./Text"

export type HeaderProps = { title: string; subtitle?: string | null; onBack?: () => void; right?: ReactNode }

export function Header({ title, subtitle, onBack, right }: HeaderProps): ReactElement {
	const insets = useSafeAreaInsets()
	// With large text the subtitle needs the whole width, so what was beside both lines joins the title's.
	const stacked = useLargeText()

	return (
		<Pinned>
			<View style={[styles.header, { paddingTop: insets.top + theme.spacing.sm }]}>
				{onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />}
				<View style={styles.words}>
					<View style={styles.line}>
						<ScreenTitle variant="title" numberOfLines={2} style={styles.title}>
							{title}
						</ScreenTitle>
						{stacked && right}
					</View>
					{!!subtitle && (
						<Text variant="small" muted numberOfLines={2}>
							{subtitle}
						</Text>
					)}
				</View>
				{!stacked && right}
			</View>
		</Pinned>
	)
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.gutter,
		paddingBottom: theme.spacing.sm,
		borderBottomWidth: 1,
		borderBottomColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
	},
	back: { marginLeft: -theme.spacing.md, marginRight: -theme.spacing.xs },
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: theme.spacing.xxs },
	title: { flexGrow: 1, flexShrink: 1 },
	words: { flex: 1, minHeight: theme.target, justifyContent: "center" },
})
