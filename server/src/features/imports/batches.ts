import type { ImportKind, ImportOutcome } from "@musterbell/core/contract/imports"
import { toSnakeCase } from "drizzle-orm/casing"
import type { ImportPlan } from "./match/planImport"

/** Rows as JSON text, which the server hands to PostgreSQL unread. */
export interface Batch {
	columns: string[]
	json: string
}

export interface BatchedPlan {
	preview: ImportOutcome
	floors: Batch[]
	writes: Record<ImportKind, { add: Batch[]; change: Batch[]; remove: string[] }>
	staffWithNewAddress: string[]
	staffWithNewRole: string[]
}

const rowsPerBatch = 1000

export function inBatches({ preview, floors, writes }: ImportPlan): BatchedPlan {
	const batched = (kind: ImportKind): BatchedPlan["writes"][ImportKind] => ({
		add: batchesOf(writes[kind].add),
		change: batchesOf(writes[kind].change),
		remove: writes[kind].remove,
	})
	return {
		preview,
		floors: batchesOf(floors),
		writes: {
			students: batched("students"),
			staff: batched("staff"),
			classes: batched("classes"),
			rooms: batched("rooms"),
		},
		staffWithNewAddress: writes.staff.change.flatMap(({ id, email }) => (email ? id : [])),
		staffWithNewRole: writes.staff.change.flatMap(({ id, role }) => (role ? id : [])),
	}
}

function batchesOf(rows: object[]): Batch[] {
	return Array.from({ length: Math.ceil(rows.length / rowsPerBatch) }, (_, index) => {
		const batch = rows.slice(index * rowsPerBatch, (index + 1) * rowsPerBatch)
		const columnOf = new Map([...new Set(batch.flatMap(Object.keys))].map((field) => [field, toSnakeCase(field)]))
		const records = batch.map((row) =>
			Object.fromEntries(Object.entries(row).map(([field, value]) => [columnOf.get(field), value])),
		)
		return { columns: [...columnOf.values()], json: JSON.stringify(records) }
	})
}
