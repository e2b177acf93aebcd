import { groupBy } from "@musterbell/core/lib/groupBy"
import type { Row } from "../read/rows"

/** One way to tell that a row and a record are the same: their keys are equal and not blank. */
export interface Likeness<Item> {
	row: (row: Row) => string | undefined
	record: (record: Item) => string | null
}

/** Gives each row at most one record, trying the surest likeness first. Namesakes pair off in order. */
export function pairUp<Item>(rows: Row[], records: Item[], likenesses: Likeness<Item>[]): Map<Row, Item> {
	const pairs = new Map<Row, Item>()
	// A damaged row must not take the record from a sound one, which would then be added again.
	const soundFirst = rows.toSorted((one, other) => Number(!!one.fault) - Number(!!other.fault))
	const free = new Set(records.toReversed())
	for (const likeness of likenesses) {
		if (free.size === 0 || pairs.size === rows.length) break
		const waiting = groupBy([...free], likeness.record)
		waiting.delete("")
		for (const row of soundFirst) {
			const record = pairs.has(row) ? undefined : waiting.get(likeness.row(row) ?? "")?.pop()
			if (!record) continue
			pairs.set(row, record)
			free.delete(record)
		}
	}
	return pairs
}
