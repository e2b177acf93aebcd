import { type ReactElement, useEffect, useState } from "react"
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from "react-native"
import { Icon } from "./Icon"

/** A still hourglass, for someone who has asked for reduced motion. */
export function Spinner({ color, large }: { color: string; large?: boolean }): ReactElement {
	const [still, setStill] = useState(false)
	useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setStill), [])

	return (
		<View aria-hidden style={styles.centred}>
			{still ? (
				<Icon name="hourglass" size={large ? 36 : 20} color={color} />
			) : (
				<ActivityIndicator size={large ? "large" : "small"} color={color} />
			)}
		</View>
	)
}

const styles = StyleSheet.create({ centred: { alignItems: "center" } })
