import type { PageQuery } from "@musterbell/core/contract/paging"
import { sql, type SQL, type SQLWrapper } from "drizzle-orm"

/** The id breaks ties, so no row is on two pages or on none. */
export function isOlderThan(at: SQLWrapper, id: SQLWrapper, { before, beforeId }: PageQuery): SQL {
	return sql`(${at}, ${id}) < (${before}::timestamptz, ${beforeId}::uuid)`
}
