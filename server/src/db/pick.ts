/** Some of a table's columns, for `select` or `returning`. */
export function pick<Table, Name extends keyof Table>(table: Table, ...names: Name[]): Pick<Table, Name> {
	return Object.fromEntries(names.map((name) => [name, table[name]])) as Pick<Table, Name>
}
