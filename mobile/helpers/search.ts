export const searchDebounceMs = 100

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const plain: Record<string, string> = { ø: "o", ł: "l", đ: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe" }

function fold(text: string): string {
	return text
		.toLowerCase()
		.normalize("NFD")
		.replace(/[\u0300-\u036f'’øłđıßæœ]/g, (letter) => plain[letter] ?? "")
}

const wordsIn = (text: string): string[] => text.split(/[\s,-]+/).filter(Boolean)

/**
 * Keeps the items that hold every word typed, in any order, whatever their case, accents and apostrophes.
 * People type a name from its start, so "za" lists Zane before Espinoza.
 */
export function search<Item>(items: readonly Item[], query: string, textOf: (item: Item) => string): readonly Item[] {
	const typed = wordsIn(fold(query))
	if (typed.length === 0) return items

	const atStart: Item[] = []
	const inside: Item[] = []
	for (const item of items) {
		const text = fold(textOf(item))
		if (!typed.every((letters) => text.includes(letters))) continue
		const words = wordsIn(text)
		if (typed.every((letters) => words.some((word) => word.startsWith(letters)))) atStart.push(item)
		else inside.push(item)
	}
	return atStart.concat(inside)
}
