import { createContext, type ReactElement, type ReactNode, use, useState } from "react"
import { PixelRatio, StyleSheet, Text, useWindowDimensions } from "react-native"

const TextScale = createContext(1)
const LineWidth = createContext(Infinity)
const SAMPLE_HEIGHT = 16
const MARGINS_AND_ICON = 104
const LARGE_FROM = 1.3
const NARROW_BELOW = 375

/** Measures a line of text, since a browser that enlarges text does not say so. */
export function TextScaleProvider({ children }: { children: ReactNode }): ReactElement {
	const [scale, setScale] = useState(() => PixelRatio.getFontScale())
	const { width } = useWindowDimensions()

	return (
		<TextScale value={scale}>
			<Text
				aria-hidden
				onLayout={({ nativeEvent }) => setScale(Math.max(1, nativeEvent.layout.height / SAMPLE_HEIGHT))}
				style={styles.sample}
			>
				{"\u00a0"}
			</Text>
			<LineWidth value={width - MARGINS_AND_ICON}>{children}</LineWidth>
		</TextScale>
	)
}

/** How many times its usual size the person has made the text. */
export function useTextScale(): number {
	return use(TextScale)
}

/** The longest line that a card on this screen can hold beside an icon. */
export function useLineWidth(): number {
	return use(LineWidth)
}

/** True once text is so large, for this screen, that things which sit side by side need a line each. */
export function useLargeText(): boolean {
	const narrow = useNarrow()
	return useTextScale() > LARGE_FROM && narrow
}

/** True where a line holds few words: on a small phone, or with large text. */
export function useNarrow(): boolean {
	return useWindowDimensions().width / useTextScale() < NARROW_BELOW
}

const styles = StyleSheet.create({ sample: { position: "absolute", fontSize: 12, lineHeight: SAMPLE_HEIGHT } })
