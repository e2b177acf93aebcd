import { createContext, type ReactElement, type ReactNode, use } from "react"
import { Text as NativeText, StyleSheet, type TextProps } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"

type Props = TextProps & {
	variant?: keyof typeof variants
	color?: string
	muted?: boolean
	bold?: boolean
	center?: boolean
}

const ScaleLimit = createContext(Infinity)

/** What does not scroll grows less with large text, so that it leaves room for what does. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
	return <ScaleLimit value={theme.pinnedTextScale}>{children}</ScaleLimit>
}

export function Text(props: Props): ReactElement {
	const { variant = "body", color, muted, bold, center, maxFontSizeMultiplier, style, ...rest } = props
	const type = variants[variant]
	const limit = use(ScaleLimit)
	// A browser knows no limit to the size of text, so the limit is worked out here for every platform.
	const excess = useTextScale() / (maxFontSizeMultiplier ?? limit)
	const limited = excess > 1 && { fontSize: type.fontSize / excess, lineHeight: type.lineHeight / excess }
	const ink = color ?? (muted ? theme.colors.muted : theme.colors.text)
	return (
		<NativeText
			style={[styles.text, type, limited, { color: ink }, bold && styles.bold, center && styles.center, style]}
			{...rest}
		/>
	)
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
