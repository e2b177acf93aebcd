import { useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref } from "react"
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native"
import { theme } from "../../helpers/theme"
import { Icon, type IconName } from "./Icon"
import { useFocusedField } from "./KeyboardSafe"

export type InputProps = Omit<TextInputProps, "style"> & { icon?: IconName; ref?: Ref<TextInput> }

type Props = InputProps & { invalid?: boolean; right?: ReactNode }

export function InputBox({ icon, invalid, right, onFocus, onBlur, ...input }: Props): ReactElement {
	const [focused, setFocused] = useState(false)
	const box = useRef<View>(null)
	const fieldRef = useFocusedField()

	useEffect(() => {
		if (!focused) return
		fieldRef.current = box.current
		return () => void (fieldRef.current = null)
	}, [focused, fieldRef])

	return (
		<View ref={box} style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
			{icon && <Icon name={icon} color={theme.colors.muted} />}
			<TextInput
				placeholderTextColor={theme.colors.muted}
				aria-invalid={invalid}
				{...input}
				onFocus={(event) => {
					setFocused(true)
					onFocus?.(event)
				}}
				onBlur={(event) => {
					setFocused(false)
					onBlur?.(event)
				}}
				style={[styles.input, input.multiline && styles.multiline]}
			/>
			{right}
		</View>
	)
}

const styles = StyleSheet.create({
	box: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingLeft: theme.spacing.md,
		borderRadius: theme.radius.md,
		borderWidth: 1,
		borderColor: theme.colors.outline,
		backgroundColor: theme.colors.surface,
	},
	focused: { borderColor: theme.colors.brand, boxShadow: `0 0 0 2px ${theme.colors.brand}` },
	invalid: { borderColor: theme.colors.red },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 50,
		paddingRight: theme.spacing.sm,
		paddingVertical: theme.spacing.xs,
		fontFamily: theme.font.regular,
		fontSize: theme.fontSize.md,
		color: theme.colors.text,
		// The box around it shows the focus.
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	multiline: { minHeight: 96, paddingVertical: theme.spacing.sm, textAlignVertical: "top" },
})
