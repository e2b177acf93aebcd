import { type ReactElement, useEffect } from "react"
import { StyleSheet } from "react-native"
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { HOLD_MS } from "../../hooks/useHold"

export function HoldProgress(): ReactElement {
	const progress = useSharedValue(0)
	const filled = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }))

	useEffect(() => {
		// It tells how long is left. With reduced motion it would jump to full, and the person would let go too soon.
		progress.set(withTiming(1, { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }))
	}, [progress])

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
