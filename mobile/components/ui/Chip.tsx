import type { ReactElement, ReactNode } from "react"
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native"
import { useLargeText } from "../../contexts/TextScale"
import { theme, type Tint } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type Props = {
	label: string
	selected: boolean
	onPress: () => void
	role?: "checkbox" | "radio" | "tab"
	icon?: IconName
	/** What the chip fills with when it is chosen. */
	tint?: Tint
	right?: ReactNode
	compact?: boolean
	accessibilityLabel?: string
	style?: StyleProp<ViewStyle>
}

export function Chip(props: Props): ReactElement {
	const { label, selected, onPress, role = "checkbox", icon, tint = theme.tints.brand, right, style } = props
	const state = role === "tab" ? { "aria-selected": selected } : { "aria-checked": selected }

	// With large text a pill goes under the words, which would otherwise break in the middle.
	const stacked = useLargeText() && !!right && role !== "tab"

	return (
		<Touchable
			role={role}
			aria-label={props.accessibilityLabel ?? label}
			{...state}
			onPress={onPress}
			style={[
				styles.chip,
				props.compact && styles.compact,
				stacked && styles.stacked,
				selected && { backgroundColor: tint.fill, borderColor: tint.fill },
				style,
			]}
		>
			{icon && <Icon name={icon} color={selected ? tint.ink : theme.colors.muted} />}
			<Text
				variant={props.compact ? "small" : "body"}
				bold
				color={selected ? tint.ink : theme.colors.text}
				style={[styles.label, stacked && styles.wholeLine]}
			>
				{label}
			</Text>
			{right}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	chip: {
		minHeight: theme.target,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radius.md,
		borderWidth: 1,
		borderColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
		...theme.focusRing,
	},
	compact: { paddingHorizontal: theme.spacing.sm },
	stacked: { flexWrap: "wrap" },
	wholeLine: { flexBasis: "80%" },
	label: { flexGrow: 1, flexShrink: 1 },
})
