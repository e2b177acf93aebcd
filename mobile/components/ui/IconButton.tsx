import type { ReactElement } from "react"
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { Touchable } from "./Touchable"

type Props = {
	icon: IconName
	label: string
	onPress: () => void
	color?: string
	outlined?: boolean
	disabled?: boolean
	style?: StyleProp<ViewStyle>
}

export function IconButton({ icon, label, onPress, color, outlined, disabled, style }: Props): ReactElement {
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			disabled={disabled}
			style={[styles.button, outlined && styles.outlined, disabled && theme.disabled, style]}
		>
			<Icon name={icon} color={color} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		width: theme.target,
		height: theme.target,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
	},
	outlined: { backgroundColor: theme.colors.surface, borderWidth: 1, borderColor: theme.colors.border },
})
