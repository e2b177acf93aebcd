const fold = (text: string): string => text.normalize().toLowerCase()
const words = /[\p{L}\p{M}]{2,}/gu

/** The name, in any case, and not as part of a longer word. Scripts with no case have no spaces to go by. */
function wholeName(name: string): RegExp {
	return new RegExp(`(?<!\\p{Cased})${name.normalize().replace(/[\\^$.*+?()[\]{}|]/g, "\\$&")}(?!\\p{Cased})`, "giu")
}

/** Those of `names` that the text gives in full. */
export function namesIn(text: string, names: string[]): string[] {
	const folded = fold(text)
	return names.filter((name) => folded.includes(fold(name)) && wholeName(name).test(text.normalize()))
}

/** Blots out each full name, and each part of one that is written as a name would be: "Maya", but not "may". */
export function withoutNames(text: string, names: string[]): string {
	const parts = new Set(names.flatMap((name) => fold(name).match(words) ?? []))
	return namesIn(text, names)
		.reduce((rest, name) => rest.replace(wholeName(name), "[name]"), text.normalize())
		.replace(words, (word) => (parts.has(fold(word)) && !/^\p{Ll}/u.test(word) ? "[name]" : word))
}
