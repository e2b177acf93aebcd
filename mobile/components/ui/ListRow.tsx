import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useLargeText, useLineWidth, useTextScale } from "../../contexts/TextScale"
import { widestWord } from "../../helpers/textFit"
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

const FEW_WORDS = 96

export function ListRow(props: Props): ReactElement {
	const { title, overline, subtitle, icon, tint, right, onPress, divider, accessibilityLabel, children } = props
	const iconSize = useLargeText() ? 28 : 40
	const { md, sm } = theme.fontSize
	const unbroken = Math.max(FEW_WORDS, widestWord(title, md), widestWord(subtitle ?? "", sm))
	const wordsWidth = Math.min(unbroken * useTextScale(), useLineWidth())
	// What is on the right goes under the words, sooner than break a name in the middle.
	const main = [styles.main, { flexBasis: wordsWidth + (icon ? iconSize + theme.spacing.sm : 0) }]
	const content = (
		<>
			{icon && <IconDisc icon={icon} tint={tint} size={iconSize} />}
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
		<View style={[styles.row, divider && styles.divider]}>
			{onPress ? (
				<Touchable onPress={onPress} aria-label={accessibilityLabel} style={main}>
					{content}
					{!right && <Icon name="chevron-forward" size={20} color={theme.colors.muted} />}
				</Touchable>
			) : (
				<View style={main}>{content}</View>
			)}
			{!!right && <View style={styles.right}>{right}</View>}
		</View>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: theme.spacing.xs,
	},
	divider: { borderTopWidth: 1, borderTopColor: theme.colors.sunken },
	main: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: 60,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		paddingVertical: theme.spacing.xs,
	},
	right: {
		maxWidth: "100%",
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingVertical: 6,
	},
	words: { flex: 1 },
})
