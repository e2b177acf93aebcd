function fold(text: string): string {
	return text
		.normalize("NFD")
		.replace(/[\u0300-\u036f'’]/g, "")
		.toLowerCase()
}

/** Keeps the items that hold every word typed, in any order, whatever their case, accents and apostrophes. */
export function search<Item>(items: readonly Item[], query: string, textOf: (item: Item) => string): readonly Item[] {
	const words = fold(query)
		.split(/[\s,]+/)
		.filter(Boolean)
	if (words.length === 0) return items
	return items.filter((item) => {
		const text = fold(textOf(item))
		return words.every((word) => text.includes(word))
	})
}
