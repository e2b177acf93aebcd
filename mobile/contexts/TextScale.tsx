import { createContext, type ReactElement, type ReactNode, use, useState } from "react"
import { PixelRatio, StyleSheet, Text, useWindowDimensions } from "react-native"

const TextScale = createContext(1)
const SAMPLE_HEIGHT = 16
const LARGE_FROM = 1.3
const NARROW_BELOW = 375

/** Measures a line of text, since a browser that enlarges text does not say so. */
export function TextScaleProvider({ children }: { children: ReactNode }): ReactElement {
	const [scale, setScale] = useState(() => PixelRatio.getFontScale())

	return (
		<TextScale value={scale}>
			<Text
				aria-hidden
				onLayout={({ nativeEvent }) => setScale(Math.max(1, nativeEvent.layout.height / SAMPLE_HEIGHT))}
				style={styles.sample}
			>
				{"\u00a0"}
			</Text>
			{children}
		</TextScale>
	)
}

/** How many times its usual size the person has made the text. */
export function useTextScale(): number {
	return use(TextScale)
}

/** True once things that sit side by side need a line each. */
export function useLargeText(): boolean {
	return useTextScale() > LARGE_FROM
}

/** True where a line holds few words: on a small phone, or with large text. */
export function useNarrow(): boolean {
	return useWindowDimensions().width / useTextScale() < NARROW_BELOW
}

const styles = StyleSheet.create({ sample: { position: "absolute", fontSize: 12, lineHeight: SAMPLE_HEIGHT } })
