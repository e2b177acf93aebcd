/** The list without the item if it had it, and otherwise with it. */
export function toggled<Item>(list: readonly Item[], item: Item): Item[] {
	return list.includes(item) ? list.filter((each) => each !== item) : [...list, item]
}
