import type { Size } from "./viewport"

/** Headers and footers at their usual size need a screen this wide and this tall, or one of the same area. */
const SIDE_PER_SCALE = 285

/** Text takes area as it grows, so the limit follows the area: 150% on the smallest phone, and 200% on a usual one. */
export function pinnedScaleIn({ width, height }: Size): number {
	return Math.sqrt(width * height) / SIDE_PER_SCALE
}

function emsOf(letter: string): number {
	if ("fijlrtI.,:'’".includes(letter)) return 0.36
	if ("mwMW@".includes(letter)) return 0.92
	return letter === letter.toLowerCase() ? 0.58 : 0.7
}

/** The width that no word of the text is broken in. It is an estimate, since a phone measures text only once drawn. */
export function widestWord(text: string, fontSize: number): number {
	const words = splitAddresses(text).flatMap((part) => part.replaceAll("-", "- ").split(/\s/))
	return fontSize * Math.max(...words.map((word) => [...word].reduce((ems, letter) => ems + emsOf(letter), 0)))
}

/** Cuts the text wherever an e-mail address in it may go on to the next line: before its @ and its dots. */
export function splitAddresses(text: string): string[] {
	return text.includes("@") ? text.split(/(?=[@.]\S)/) : [text]
}
