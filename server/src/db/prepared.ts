import { type Placeholder, sql } from "drizzle-orm"
import type { Db } from "./database"

let statements = 0

/** For a query on a hot path: built and planned once, then run with `query(db).execute({ …placeholders })`. */
export function prepared<Query>(build: (db: Db) => { prepare(name: string): Query }): (db: Db) => Query {
	const name = `statement_${++statements}`
	const queries = new WeakMap<Db, Query>()
	return (db) => {
		const query = queries.get(db) ?? build(db).prepare(name)
		queries.set(db, query)
		return query
	}
}

export function placeholders<Name extends string>(...names: Name[]): Record<Name, Placeholder> {
	return Object.fromEntries(names.map((name) => [name, sql.placeholder<string>(name)])) as Record<Name, Placeholder>
}
