import { sql } from "drizzle-orm"
import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { migrationsFolder } from "../folders"
import type { Database } from "./database"

/** Drizzle's migrator takes no lock of its own, and several processes may start at once. */
export async function migrateDatabase({ bulkDb }: Database): Promise<void> {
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
