export const searchDebounceMs = 100

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const plain: Record<string, string> = { ø: "o", ł: "l", đ: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe" }

function fold(text: string): string {
	return text
		.toLowerCase()
		.normalize("NFD")
		.replace(/[\u0300-\u036f'’øłđıßæœ]/g, (letter) => plain[letter] ?? "")
}

/** Keeps the items that hold every word typed, in any order, whatever their case, accents and apostrophes. */
export function search<Item>(items: readonly Item[], query: string, textOf: (item: Item) => string): readonly Item[] {
	const words = fold(query)
		.split(/[\s,-]+/)
		.filter(Boolean)
	if (words.length === 0) return items
	return items.filter((item) => {
		const text = fold(textOf(item))
		return words.every((word) => text.includes(word))
	})
}
