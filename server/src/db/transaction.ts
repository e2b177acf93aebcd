import { drizzle } from "drizzle-orm/node-postgres"
import type pg from "pg"
import { type Db, drizzleOptions, patienceMs, type Pooled } from "./database"
import { asQueryFailure, isDatabaseAway } from "./failures"

const dbOfConnection = new WeakMap<pg.PoolClient, Db>()

/**
 * Use this in place of `db.transaction`. It hands `work` the same Db whenever the connection is the same, so that
 * `prepared` queries are built once, and it discards a connection that failed instead of waiting on its rollback.
 */
export async function transaction<Result>(pooled: Pooled, work: (tx: Db) => Promise<Result>): Promise<Result> {
	const connection = await pooled.$client.connect().catch(asQueryFailure)
	const tx = dbOfConnection.get(connection) ?? drizzle(connection, drizzleOptions)
	dbOfConnection.set(connection, tx)

	let broken = false
	try {
		await tx.execute("begin")
		const result = await work(tx)
		await tx.execute("commit")
		return result
	} catch (error) {
		broken = isDatabaseAway(error)
		if (!broken) await tx.execute("rollback").catch(() => (broken = true))
		throw error
	} finally {
		connection.release(broken)
	}
}

/** From here on, PostgreSQL ends the transaction if this process goes silent. Only `bulkDb` lacks that by itself. */
export async function endIfSilent(tx: Db): Promise<void> {
	await tx.execute(`set local idle_in_transaction_session_timeout = ${patienceMs}`)
}
