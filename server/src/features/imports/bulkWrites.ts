import { sql, type SQL } from "drizzle-orm"
import { toSnakeCase } from "drizzle-orm/casing"
import type { PgTable } from "drizzle-orm/pg-core"
import type { Db } from "../../db/database"

// Rows go as one JSON parameter a batch. Building a parameter for each cell would keep alerts waiting.

const BATCH_ROWS = 1000

type Row<Table extends PgTable> = Partial<Table["$inferInsert"]>

/** Each row also gets the values in `shared`. */
export async function insertMany<Table extends PgTable>(
	tx: Db,
	table: Table,
	rows: Row<Table>[],
	shared: Row<Table>,
): Promise<void> {
	for (const { columns, json } of batchesOf(rows, shared)) {
		await tx.execute(
			sql`insert into ${table} (${columns}) select ${columns} from jsonb_populate_recordset(null::${table}, ${json})`,
		)
	}
}

/** A row keeps whatever its patch leaves out. */
export async function patchMany<Table extends PgTable>(
	tx: Db,
	table: Table,
	patches: (Row<Table> & { id: string })[],
): Promise<void> {
	for (const { columns, json } of batchesOf(patches)) {
		await tx.execute(sql`
			update ${table} as stored
			set (${columns}) = (select ${columns} from jsonb_populate_record(stored, patch))
			from jsonb_array_elements(${json}) as patch
			where stored.id = (patch ->> 'id')::uuid`)
	}
}

function* batchesOf(rows: object[], shared: object = {}): Generator<{ columns: SQL; json: string }> {
	for (let start = 0; start < rows.length; start += BATCH_ROWS) {
		const batch = rows.slice(start, start + BATCH_ROWS).map((row) => Object.entries({ ...row, ...shared }))
		const fields = new Set(batch.flat().map(([field]) => field))
		const columnOf = new Map([...fields].map((field) => [field, toSnakeCase(field)]))
		const records = batch.map((cells) =>
			Object.fromEntries(cells.map(([field, value]) => [columnOf.get(field), value])),
		)
		const columns = [...columnOf.values()].map((column) => sql.identifier(column))
		yield { columns: sql.join(columns, sql`, `), json: JSON.stringify(records) }
	}
}
