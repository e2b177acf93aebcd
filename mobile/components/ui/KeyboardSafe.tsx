import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from "react-native"

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode }

/** Android draws edge to edge and no longer resizes the window for the keyboard, so both phones need the padding. */
export function KeyboardSafe({ style, children }: Props): ReactElement {
	return (
		<KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
			{children}
		</KeyboardAvoidingView>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
