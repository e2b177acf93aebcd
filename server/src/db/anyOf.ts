import { type Placeholder, sql, type SQL, type SQLWrapper } from "drizzle-orm"

/** Like `inArray`, but with one parameter however many ids there are. */
export function isAnyOf(column: SQLWrapper, ids: string[] | Placeholder): SQL {
	return sql`${column} = any(${Array.isArray(ids) ? sql.param(ids) : ids}::uuid[])`
}
