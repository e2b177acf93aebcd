import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLargeText } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { IconButton } from "./IconButton"
import { Pinned, Text } from "./Text"

export type HeaderProps = { title: string; subtitle?: string | null; onBack?: () => void; right?: ReactNode }

export function Header({ title, subtitle, onBack, right }: HeaderProps): ReactElement {
	const insets = useSafeAreaInsets()
	// With large text the title needs the whole line, so what was beside it moves down.
	const stacked = useLargeText() && !!subtitle

	return (
		<Pinned>
			<View style={[styles.header, { paddingTop: insets.top + theme.spacing.sm }]}>
				{onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />}
				<View style={styles.words}>
					<Text variant="title" role="heading" aria-level={1} numberOfLines={2}>
						{title}
					</Text>
					<View style={styles.line}>
						{!!subtitle && (
							<Text variant="small" muted numberOfLines={stacked ? 3 : 2} style={styles.subtitle}>
								{subtitle}
							</Text>
						)}
						{stacked && right}
					</View>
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
