import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import pg from "pg"
import type { Log } from "../log"

/** Something to run queries on: a pool, or the one connection of a transaction. */
export type Db = NodePgDatabase
export type Pooled = Db & { $client: pg.Pool }

export interface Database {
	db: Pooled
	/** For sending alerts, which must never wait behind a storm of attendance. */
	alertDb: Pooled
	/** For imports, reports and migrations, whose statements may take their time. */
	bulkDb: Pooled
	/** Between server processes. One connection listens and one speaks, which keeps events in order. */
	eventPool: pg.Pool
	close(): Promise<void>
}

export const drizzleOptions = { casing: "snake_case" } as const

export const patienceMs = 5000

/** A process that goes silent inside a transaction must not keep a school locked. */
const prompt: pg.PoolConfig = { query_timeout: patienceMs, idle_in_transaction_session_timeout: patienceMs }

export function openDatabase(url: string, log: Log): Database {
	const pools: pg.Pool[] = []
	const openPool = (config: pg.PoolConfig): pg.Pool => {
		const pool = new pg.Pool({
			connectionString: url,
			connectionTimeoutMillis: patienceMs,
			keepAlive: true,
			keepAliveInitialDelayMillis: patienceMs,
			...config,
		})
		// Without both listeners, a dropped connection would end the process.
		pool.on("connect", (client) => client.on("error", (error) => log.warn({ error }, "Lost a database connection")))
		pool.on("error", () => {})
		pools.push(pool)
		return pool
	}

	return {
		db: drizzle(openPool({ ...prompt, min: 2, max: 6 }), drizzleOptions),
		alertDb: drizzle(openPool({ ...prompt, min: 3, max: 8 }), drizzleOptions),
		bulkDb: drizzle(openPool({ max: 3, connectionTimeoutMillis: 60_000 }), drizzleOptions),
		eventPool: openPool({ ...prompt, min: 2, max: 2 }),
		async close() {
			await Promise.all(pools.map((pool) => pool.end()))
		},
	}
}

/** A pool keeps its `min` connections but does not open them, and by the time of an alert the database may be full. */
export async function warmUp(db: Pooled): Promise<void> {
	const { min = 0 } = db.$client.options
	if (db.$client.totalCount < min) await Promise.all(Array.from({ length: min }, () => db.execute("select 1")))
}
