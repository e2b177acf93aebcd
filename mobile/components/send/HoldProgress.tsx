import { type ReactElement, useEffect } from "react"
import { StyleSheet } from "react-native"
import Animated, {
	Easing,
	ReduceMotion,
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated"
import { HOLD_MS } from "../../hooks/useHold"

export function HoldProgress(): ReactElement {
	const reduced = useReducedMotion()
	const progress = useSharedValue(0)
	const filled = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }))

	useEffect(() => {
		// With reduced motion it fills in steps. Left to the library it would jump to full, and the person would let go.
		const easing = reduced ? Easing.steps(4, false) : Easing.linear
		progress.set(withTiming(1, { duration: HOLD_MS, easing, reduceMotion: ReduceMotion.Never }))
	}, [progress, reduced])

	return <Animated.View style={[styles.fill, filled]} />
}

const styles = StyleSheet.create({
	fill: {
		position: "absolute",
		top: 0,
		bottom: 0,
		left: 0,
		backgroundColor: "rgba(0, 0, 0, 0.28)",
		pointerEvents: "none",
	},
})
