import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { Field } from "./Field"
import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type Props = {
	label: string
	value: string | null | undefined
	onPress: () => void
	placeholder?: string
	icon?: IconName
	hint?: string
	error?: string | null
}

/** A form field that shows a choice and opens the picker for it. */
export function SelectField({ label, value, onPress, placeholder = "Choose", icon, hint, error }: Props): ReactElement {
	return (
		<Field label={label} hint={hint} error={error}>
			<Touchable
				aria-label={`${label}: ${value ?? placeholder}`}
				onPress={onPress}
				style={[styles.box, !!error && styles.invalid]}
			>
				{icon && <Icon name={icon} color={theme.colors.muted} />}
				<Text muted={!value} style={styles.value}>
					{value ?? placeholder}
				</Text>
				<Icon name="chevron-down" size={20} color={theme.colors.muted} />
			</Touchable>
		</Field>
	)
}

const styles = StyleSheet.create({
	box: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radius.md,
		borderWidth: 1,
		borderColor: theme.colors.outline,
		backgroundColor: theme.colors.surface,
	},
	invalid: { borderColor: theme.colors.red },
	value: { flex: 1 },
})
