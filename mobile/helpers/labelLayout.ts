import type { Size } from "./viewport"

export type LabelLayout = { text: string | null; fontSize: number; iconSize: number; lines: number; inRow: boolean }

const smallestFont = 9
/** Nunito Bold's usual letter, as a share of the font size. */
const letterWidth = 0.62

/** The most that fits in a room of this size on screen: its icon over or beside its name, or else the icon alone. */
export function labelLayout(name: string, { width, height }: Size, hasIcon: boolean): LabelLayout {
	const text = name.replace(/^room\s+(?=\S*\d)/i, "")
	const longestWord = Math.max(...text.split(/\s+/).map((word) => word.length))
	const icon = hasIcon ? 1.4 : 0
	const largestFont = Math.min(18, Math.max(12, Math.min(width, height) / 4))

	function tried(letters: number, lines: number, inRow: boolean): LabelLayout {
		const across = letters * letterWidth + (inRow ? icon : 0)
		const down = lines * 1.3 + (inRow ? 0 : icon)
		const fontSize = Math.floor(Math.min(largestFont, (width - 4) / across, (height - 2) / down))
		return { text, fontSize, iconSize: Math.round(fontSize * 1.3), lines, inRow }
	}

	const best = [
		tried(text.length, 1, false),
		tried(text.length, 1, true),
		tried(Math.max(longestWord, text.length * 0.65), 2, false),
	].reduce((a, b) => (b.fontSize > a.fontSize ? b : a))
	if (best.fontSize >= smallestFont) return best

	// Long names often begin alike, and the number is what is on the door.
	const number = text.match(/\S*\d\d\S*/)?.[0]
	if (number && number !== text) return labelLayout(number, { width, height }, hasIcon)

	const cutShort = tried(Math.min(text.length, 10), 1, false)
	if (cutShort.fontSize >= smallestFont) return cutShort
	return { ...best, text: null, iconSize: Math.max(1, Math.floor(Math.min(18, width * 0.8, height * 0.8))) }
}
