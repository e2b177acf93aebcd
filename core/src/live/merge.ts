import type { Delivery } from "../model/delivery"

/** Keeps the same array when nothing came, so that screens which watch it do not draw again. */
function merge<Item>(
	known: Item[],
	incoming: Item[],
	keyOf: (item: Item) => string,
	combine: (known: Item, incoming: Item) => Item,
): Item[] {
	if (incoming.length === 0) return known
	const unmatched = new Map(incoming.map((item) => [keyOf(item), item]))
	const updated = known.map((item) => {
		const key = keyOf(item)
		const match = unmatched.get(key)
		if (!match) return item
		unmatched.delete(key)
		return combine(item, match)
	})
	return updated.concat([...unmatched.values()])
}

export function mergeNewest<Item extends { version: number }>(
	known: Item[],
	incoming: Item[],
	keyOf: (item: Item) => string,
): Item[] {
	return merge(known, incoming, keyOf, (old, fresh) => (fresh.version > old.version ? fresh : old))
}

/** A delivery's times are set once, so a time that either copy knows is true. */
export function mergeDeliveries(known: Delivery[], incoming: Delivery[]): Delivery[] {
	return merge(
		known,
		incoming,
		(delivery) => delivery.userId,
		(old, fresh) => ({
			...fresh,
			deliveredAt: old.deliveredAt ?? fresh.deliveredAt,
			openedAt: old.openedAt ?? fresh.openedAt,
			emailedAt: old.emailedAt ?? fresh.emailedAt,
		}),
	)
}
