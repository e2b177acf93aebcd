import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"
import { Text } from "./Text"

type Props = {
	title?: string
	count?: string | number
	/** Holds list rows, which bring their own space above and below. */
	rows?: boolean
	style?: StyleProp<ViewStyle>
	children?: ReactNode
}

export function Card({ title, count, rows, style, children }: Props): ReactElement {
	return (
		<View role={title ? "group" : undefined} aria-label={title} style={[styles.card, rows && styles.rows, style]}>
			{title !== undefined && (
				<View style={[styles.head, rows && styles.headOverRows]}>
					<Text variant="heading" role="heading" aria-level={2} style={styles.title}>
						{title}
					</Text>
					{count !== undefined && (
						<Text variant="small" muted>
							{count}
						</Text>
					)}
				</View>
			)}
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	card: {
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.md,
		borderRadius: theme.radius.lg,
		backgroundColor: theme.colors.surface,
		...theme.shadow.card,
	},
	rows: { gap: 0, paddingVertical: theme.spacing.xxs },
	head: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: theme.spacing.sm,
	},
	headOverRows: { paddingVertical: theme.spacing.xs },
	title: { flexShrink: 1 },
})
