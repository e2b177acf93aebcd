import { sql } from "drizzle-orm"
import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { failureWords } from "../failureWords"
import { migrationsFolder } from "../folders"
import type { Database, Pooled } from "./database"

/** The first use of the database, so its failure says which setting to look at. */
export async function migrateDatabase({ bulkDb }: Database): Promise<void> {
	await migrateUnderLock(bulkDb).catch((cause: Error) => {
		throw new Error(`The database at DATABASE_URL: ${failureWords(cause)}`, { cause })
	})
}

/** Drizzle's migrator takes no lock of its own, and several processes may start at once. */
async function migrateUnderLock(bulkDb: Pooled): Promise<void> {
	const connection = await bulkDb.$client.connect()
	try {
		const db = drizzle(connection)
		await db.execute(sql`select pg_advisory_lock(hashtext('musterbell migrations'))`)
		await migrate(db, { migrationsFolder })
	} finally {
		// Closing the connection frees the lock.
		connection.release(true)
	}
}
