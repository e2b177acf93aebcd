import { idKey } from "@musterbell/core/rules/matchKeys"
import { isDeleted, type Row } from "../read/rows"

/** The records that the rows leave out. A delta is no whole list, so it leaves out only what it marks as deleted. */
export function absentFrom<Item extends { sourceId: string | null }>(
	rows: Row[],
	{ records, pairs, isDelta }: { records: Item[]; pairs: Map<Row, Item>; isDelta: boolean },
): Item[] {
	if (rows.length === 0) return []
	const paired = new Set(pairs.values())
	const deleted = new Set(rows.filter(isDeleted).map((row) => idKey(row.id ?? row.classId)))
	const isDeletedByName = ({ sourceId }: Item): boolean => !!sourceId && deleted.has(idKey(sourceId))
	return records.filter((record) => !paired.has(record) && (!isDelta || isDeletedByName(record)))
}
