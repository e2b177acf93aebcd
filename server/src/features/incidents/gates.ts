import { type Placeholder, sql, type SQL } from "drizzle-orm"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"

/**
 * A gate puts each reply and mark wholly before or wholly after a school's alert ends or changes. Any number may be
 * passing through at once. They are advisory locks, which are granted in turn: a shared lock on a row lets newcomers
 * overtake, so a stream of attendance could keep an alert waiting.
 */
type Gate = "end" | "change"

const keyOf = (gate: Gate | Placeholder, schoolId: Placeholder): SQL =>
	sql`hashtext(${gate}), hashtext(${schoolId}::text)`

/** SQL that waits while the gate is shut, and then keeps it from shutting until the commit. */
export function passGate(gate: Gate, schoolId: Placeholder): SQL {
	return sql`pg_advisory_xact_lock_shared(${keyOf(gate, schoolId)})`
}

const shut = prepared((db) => {
	const { gate, schoolId } = placeholders("gate", "schoolId")
	return db.select({ shut: sql`true` }).from(sql`pg_advisory_xact_lock(${keyOf(gate, schoolId)})`)
})

/** Waits for those who are passing through, and holds back the rest until the commit. */
export async function shutGate(tx: Db, gate: Gate, schoolId: string): Promise<void> {
	await shut(tx).execute({ gate, schoolId })
}
