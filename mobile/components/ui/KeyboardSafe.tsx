import { createContext, type ReactElement, type ReactNode, type RefObject, use, useRef } from "react"
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type View, type ViewStyle } from "react-native"

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode }

const FocusedField = createContext<RefObject<View | null>>({ current: null })

/** The box of the field that is being typed in, on this screen or sheet. */
export function useFocusedField(): RefObject<View | null> {
	return use(FocusedField)
}

/** Android draws edge to edge and no longer resizes the window for the keyboard, so both phones need the padding. */
export function KeyboardSafe({ style, children }: Props): ReactElement {
	const fieldRef = useRef<View>(null)
	return (
		<KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
			<FocusedField value={fieldRef}>{children}</FocusedField>
		</KeyboardAvoidingView>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
