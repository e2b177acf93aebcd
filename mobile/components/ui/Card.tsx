import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { Text } from "./Text"

type Props = {
	title?: string
	count?: string | number
	/** An icon button at the end of the title's line. */
	action?: ReactNode
	/** Holds list rows, which bring their own space above and below. */
	rows?: boolean
	style?: StyleProp<ViewStyle>
	children?: ReactNode
}

const LEAST_TITLE_WIDTH = 110

export function Card({ title, count, action, rows, style, children }: Props): ReactElement {
	const flexBasis = LEAST_TITLE_WIDTH * useTextScale()
	return (
		<View role={title ? "group" : undefined} aria-label={title} style={[styles.card, rows && styles.rows, style]}>
			{title !== undefined && (
				<View style={[styles.head, rows && styles.headOverRows]}>
					<Text variant="heading" role="heading" aria-level={2} style={[styles.title, { flexBasis }]}>
						{title}
					</Text>
					{count !== undefined && (
						<Text variant="small" muted>
							{count}
						</Text>
					)}
					{!!action && <View style={styles.action}>{action}</View>}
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
		columnGap: theme.spacing.sm,
	},
	headOverRows: { paddingVertical: theme.spacing.xs },
	title: { flexGrow: 1, flexShrink: 1 },
	action: { margin: -theme.spacing.xs },
})
