import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { type GestureResponderEvent, Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native"
import { useHold } from "../../hooks/useHold"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { HoldProgress } from "./HoldProgress"

type Props = {
	/** What is sent: "Lockdown drill at Alder Creek Middle". */
	subject: string
	label: string
	onSend: () => void
	style: StyleProp<ViewStyle>
	/** Is given what to tell the finger, once it has touched. */
	children: (coaching: string | null) => ReactNode
}

/** A finger or a mouse holds. A keyboard, a switch or a screen reader cannot, and is asked to confirm instead. */
export function HoldToSend({ subject, label, onSend, style, children }: Props): ReactElement {
	const { holding, press, release } = useHold(onSend)
	const [touched, setTouched] = useState(false)
	const [confirming, setConfirming] = useState(false)
	const byPointer = useRef(false)

	function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
		byPointer.current = !("key" in nativeEvent)
		if (!byPointer.current) return
		setTouched(true)
		press()
	}

	function handlePress({ nativeEvent }: GestureResponderEvent): void {
		// In a browser, a click that software makes has a count of zero.
		if (!byPointer.current || ("detail" in nativeEvent && nativeEvent.detail === 0)) setConfirming(true)
		byPointer.current = false
	}

	function handleConfirm(): void {
		setConfirming(false)
		onSend()
	}

	return (
		<>
			<Pressable
				role="button"
				aria-label={label}
				accessibilityHint="Asks you to confirm, then sends it"
				accessibilityActions={[{ name: "activate" }]}
				onAccessibilityAction={() => setConfirming(true)}
				onAccessibilityTap={() => setConfirming(true)}
				onPressIn={handlePressIn}
				onPressOut={release}
				onHoverOut={release}
				onBlur={release}
				onPress={handlePress}
				// Without a handler, a touch screen's browser opens its own menu in the middle of the hold.
				onLongPress={() => {}}
				style={[styles.surface, style]}
			>
				{holding && <HoldProgress />}
				{children(holding ? "Keep holding…" : touched ? "Hold longer to send" : null)}
			</Pressable>
			<ConfirmSheet
				destructive
				immediate
				visible={confirming}
				title={`Send ${subject}?`}
				message="Everyone at the school will be alerted at once."
				confirmLabel={`Send ${subject}`}
				onConfirm={handleConfirm}
				onClose={() => setConfirming(false)}
			/>
		</>
	)
}

const styles = StyleSheet.create({ surface: { overflow: "hidden", userSelect: "none" } })
