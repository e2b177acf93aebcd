import type { ReactElement, Ref } from "react"
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"

type Props = Omit<PressableProps, "style" | "onPress"> & {
	ref?: Ref<View>
	onPress: () => void
	style?: StyleProp<ViewStyle>
}
type KeyPress = { key: string; repeat: boolean; preventDefault: () => void }

/** What every control is made of: it has a role, and shows the press. */
export function Touchable({ role = "button", onPress, style, ...rest }: Props): ReactElement {
	// In a browser Pressable answers Space only for buttons, yet Space is the key for a switch, radio or checkbox.
	function handleKeyDown(event: KeyPress): void {
		if (event.key !== " " || role === "button" || rest.disabled) return
		event.preventDefault()
		if (!event.repeat) onPress()
	}
	const keyboard: object = { onKeyDown: handleKeyDown }

	return (
		<Pressable
			role={role}
			onPress={() => onPress()}
			style={({ pressed }) => [style, pressed && theme.pressed]}
			{...keyboard}
			{...rest}
		/>
	)
}
