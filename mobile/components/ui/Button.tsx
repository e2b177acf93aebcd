import type { ReactElement } from "react"
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native"
import { theme, type Tint } from "../../helpers/theme"
import { useFocusAfter } from "../../hooks/useFocusAfter"
import { Icon, type IconName } from "./Icon"
import { Spinner } from "./Spinner"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type ButtonTint = Tint & { border?: string }

const variants = {
	primary: theme.tints.brand,
	secondary: { fill: theme.colors.surface, ink: theme.colors.brand, border: theme.colors.border },
	quiet: { fill: "transparent", ink: theme.colors.brand },
	success: theme.tints.green,
	danger: theme.tints.red,
	dangerOutline: { fill: theme.colors.surface, ink: theme.colors.red, border: theme.colors.border },
	dark: theme.tints.dark,
} satisfies Record<string, ButtonTint>

type Props = {
	label: string
	onPress: () => void
	variant?: keyof typeof variants
	/** Colours of its own, for a button that sits on or stands for an alert. */
	tint?: ButtonTint
	icon?: IconName
	trailingIcon?: IconName
	compact?: boolean
	busy?: boolean
	disabled?: boolean
	accessibilityLabel?: string
	style?: StyleProp<ViewStyle>
}

export function Button(props: Props): ReactElement {
	const { label, onPress, variant = "primary", icon, trailingIcon, compact, busy, disabled, style } = props
	const { fill, ink, border = fill }: ButtonTint = props.tint ?? variants[variant]
	const iconSize = compact ? 18 : 20
	const ref = useFocusAfter(!!busy)

	return (
		<Touchable
			ref={ref}
			onPress={onPress}
			disabled={disabled || busy}
			aria-label={props.accessibilityLabel ?? label}
			aria-busy={busy}
			style={[
				styles.button,
				compact && styles.compact,
				{ backgroundColor: fill, borderColor: border },
				disabled && theme.disabled,
				style,
			]}
		>
			{busy && <Spinner color={ink} />}
			{icon && !busy && <Icon name={icon} size={iconSize} color={ink} />}
			<Text variant={compact ? "small" : "body"} bold center color={ink} style={styles.label}>
				{label}
			</Text>
			{trailingIcon && <Icon name={trailingIcon} size={iconSize} color={ink} />}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radius.md,
		borderWidth: 1,
		...theme.focusRing,
	},
	compact: { minHeight: theme.target },
	label: { flexShrink: 1 },
})
