const collator = new Intl.Collator("en", { numeric: true })

/** Sorted here, so that Room 2 comes before Room 10 whatever the database's collation. */
export function sortedBy<Row>(rows: Row[], nameOf: (row: Row) => string): Row[] {
	return rows.sort((a, b) => collator.compare(nameOf(a), nameOf(b)))
}

export function byName<Row extends { name: string }>(rows: Row[]): Row[] {
	return sortedBy(rows, ({ name }) => name)
}
