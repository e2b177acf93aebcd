import { Children, createContext, Fragment, type ReactElement, type ReactNode, type Ref, use } from "react"
import { Text as NativeText, Platform, StyleSheet, type TextProps } from "react-native"
import { useLineWidth, useTextScale } from "../../contexts/TextScale"
import { pinnedScaleIn, splitAddresses, widestWord } from "../../helpers/textFit"
import { theme } from "../../helpers/theme"
import { useSpace } from "../../hooks/useSpace"

type Props = TextProps & {
	ref?: Ref<NativeText>
	variant?: keyof typeof variants
	color?: string
	muted?: boolean
	bold?: boolean
	center?: boolean
}

const PinnedScale = createContext(Infinity)

/** What does not scroll stops growing on a small screen, so that it leaves room for what does. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
	return <PinnedScale value={pinnedScaleIn(useSpace())}>{children}</PinnedScale>
}

export function Text(props: Props): ReactElement {
	const { variant = "body", color, muted, bold, center, maxFontSizeMultiplier, style, children, ...rest } = props
	const type = variants[variant]
	const limited = useSizeLimit(type, children, maxFontSizeMultiplier ?? Infinity)
	const ink = color ?? (muted ? theme.colors.muted : theme.colors.text)
	return (
		<NativeText
			style={[styles.text, type, limited, { color: ink }, bold && styles.bold, center && styles.center, style]}
			{...rest}
		>
			{Children.map(children, withAddressBreaks)}
		</NativeText>
	)
}

/** Below this, text that someone needs large would be too small for them, so the word breaks instead. */
const LEAST_SHARE_FOR_A_WORD = 2 / 3

type TypeSize = { fontSize: number; lineHeight: number }

/** Stops large text before a word outgrows the screen. It is worked out here, since a browser knows no such limit. */
function useSizeLimit({ fontSize, lineHeight }: TypeSize, children: ReactNode, maxScale: number): TypeSize | null {
	const scale = useTextScale()
	const lineWidth = useLineWidth()
	if (scale <= 1) return null

	const words = Children.toArray(children).filter((child) => typeof child === "string")
	const unbroken = Math.max(lineWidth / widestWord(words.join(""), fontSize), scale * LEAST_SHARE_FOR_A_WORD)
	const limit = Math.min(scale, maxScale, use(PinnedScale), unbroken)
	const share = Math.max(1, limit) / scale
	return { fontSize: fontSize * share, lineHeight: lineHeight * share }
}

// In a browser a zero-width space would be copied with the address. On a phone this text cannot be selected.
const mayBreak = Platform.OS === "web" ? <wbr /> : "\u200b"

function withAddressBreaks(child: ReactNode): ReactNode {
	if (typeof child !== "string" || !child.includes("@")) return child
	return splitAddresses(child).map((part, index) => (
		<Fragment key={index}>
			{index > 0 && mayBreak}
			{part}
		</Fragment>
	))
}

const { font, fontSize } = theme

const variants = StyleSheet.create({
	display: { fontFamily: font.bold, fontSize: fontSize.xxl, lineHeight: 36 },
	title: { fontFamily: font.bold, fontSize: fontSize.xl, lineHeight: 28 },
	heading: { fontFamily: font.bold, fontSize: fontSize.lg, lineHeight: 24 },
	body: { fontFamily: font.regular, fontSize: fontSize.md, lineHeight: 22 },
	small: { fontFamily: font.regular, fontSize: fontSize.sm, lineHeight: 19 },
	caption: { fontFamily: font.regular, fontSize: fontSize.xs, lineHeight: 16 },
})

const styles = StyleSheet.create({
	// Without it a browser lets a long word push its row past the edge.
	text: { minWidth: 0 },
	bold: { fontFamily: font.bold },
	center: { textAlign: "center" },
})
