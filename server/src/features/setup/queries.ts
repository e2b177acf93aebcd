import { and, eq, ne, sql, type SQL } from "drizzle-orm"
import type { PgColumn, PgTable } from "drizzle-orm/pg-core"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import type { floors, rooms } from "../../db/schema/places"
import { classes, type students } from "../../db/schema/roster"
import type { users } from "../../db/schema/users"
import { Refusal } from "../../http/refusal"
import { keptBy } from "../directory/queries"
import type { Change } from "./changeSetup"

export type RecordTable = typeof floors | typeof rooms | typeof users | typeof classes | typeof students

/** Those of these rows that the school has now. */
export function keptAmong(table: RecordTable, schoolId: string, ids: string[]): SQL | undefined {
	return and(keptBy(table, schoolId), isAnyOf(table.id, ids))
}

/** A record on its way to the database. */
export interface Draft<Item> {
	id: string
	/** The fields that the caller gave, not yet checked. */
	sent: object
	/** The record as it was, unless it is new. */
	before?: Item
}

export async function store<Table extends RecordTable>(
	{ tx, schoolId }: Change,
	table: Table,
	{ id, before }: Draft<object>,
	values: Omit<Table["$inferInsert"], "id" | "schoolId">,
): Promise<void> {
	const row = { ...values, id, schoolId }
	await (before ? tx.update<PgTable>(table).set(row).where(eq(table.id, id)) : tx.insert<PgTable>(table).values(row))
}

export async function areKept({ tx, schoolId }: Change, table: RecordTable, ids: string[]): Promise<boolean> {
	return ids.length === 0 || (await tx.$count(table, keptAmong(table, schoolId, ids))) === ids.length
}

/** In any letter case. With `exceptId`, the row that is being renamed does not count. */
export function isNamed(table: { id: PgColumn; name: PgColumn }, name: string, exceptId?: string): SQL | undefined {
	return and(eq(sql`lower(${table.name})`, sql`lower(${name})`), exceptId ? ne(table.id, exceptId) : undefined)
}

export function inUse(field: string, message: string): Refusal {
	return new Refusal(409, "duplicate", message, { [field]: message })
}

/** An id in a body must be this school's, like one in a path. Another school's reads the same as a removed one. */
export async function checkKept(
	change: Change,
	field: string,
	table: RecordTable,
	chosen: string[] | string | null,
): Promise<void> {
	if (await areKept(change, table, [chosen ?? []].flat())) return
	const message = "What you chose is not at this school. It may have been removed, so choose again."
	throw new Refusal(404, "notFound", message, { [field]: message })
}

export async function dropFromClasses(
	tx: Db,
	schoolId: string,
	members: "studentIds" | "coTeacherIds",
	ids: string[],
): Promise<void> {
	const eachMember = sql`select member from unnest(${classes[members]}) member`
	const leaves = isAnyOf(sql`member`, ids)
	await tx
		.update(classes)
		.set({ [members]: sql`array(${eachMember} where not ${leaves})` })
		.where(and(keptBy(classes, schoolId), sql`exists (${eachMember} where ${leaves})`))
}
