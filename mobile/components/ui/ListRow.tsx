import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useLargeText } from "../../contexts/TextScale"
import { theme, type Tint } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { IconDisc } from "./IconDisc"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type Props = {
	title: string
	overline?: string
	subtitle?: string | null
	icon?: IconName
	tint?: Tint
	/** Sits beside the part that is pressed, so it may be a button of its own. */
	right?: ReactNode
	onPress?: () => void
	/** Draws a hairline above the row. */
	divider?: boolean
	accessibilityLabel?: string
	children?: ReactNode
}

export function ListRow(props: Props): ReactElement {
	const { title, overline, subtitle, icon, tint, right, onPress, divider, accessibilityLabel, children } = props
	// With large text a button goes under the words, which would otherwise break in the middle.
	const largeText = useLargeText()
	const main = [styles.main, largeText && styles.mostOfLine]
	const content = (
		<>
			{icon && <IconDisc icon={icon} tint={tint} size={largeText ? 28 : undefined} />}
			<View style={styles.words}>
				{!!overline && (
					<Text variant="small" muted>
						{overline}
					</Text>
				)}
				<Text bold>{title}</Text>
				{!!subtitle && (
					<Text variant="small" muted>
						{subtitle}
					</Text>
				)}
				{children}
			</View>
		</>
	)

	return (
		<View style={[styles.row, largeText && styles.wrapping, divider && styles.divider]}>
			{onPress ? (
				<Touchable onPress={onPress} aria-label={accessibilityLabel} style={main}>
					{content}
					{!right && <Icon name="chevron-forward" size={20} color={theme.colors.muted} />}
				</Touchable>
			) : (
				<View style={main}>{content}</View>
			)}
			{right}
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xs },
	divider: { borderTopWidth: 1, borderTopColor: theme.colors.sunken },
	main: {
		flex: 1,
		minHeight: 60,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingVertical: theme.spacing.xs,
	},
	wrapping: { flexWrap: "wrap", justifyContent: "flex-end", paddingBottom: theme.spacing.xs },
	mostOfLine: { flexBasis: "70%" },
	words: { flex: 1 },
})
