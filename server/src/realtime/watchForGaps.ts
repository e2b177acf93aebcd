import { setTimeout as delay } from "node:timers/promises"
import type pg from "pg"
import { pick } from "../db/pick"
import { prepared } from "../db/prepared"
import { schools } from "../db/schema/schools"
import type { Deps } from "../deps"
import { latestAlerts } from "../features/alerts/queries"
import { dropRevoked } from "./dropRevoked"
import type { SocketServer } from "./socketServer"

/** An event that is merely on its way arrives well within this. */
const graceMs = 250

const schoolSeqs = prepared((db) => db.select(pick(schools, "id", "seq")).from(schools))

const listens = (connection: pg.PoolClient): boolean => connection.listenerCount("notification") > 0

/** Events between processes arrive at most once. Each call of the check that this returns makes up for lost ones. */
export function watchForGaps(io: SocketServer, eventPool: pg.Pool, deps: Deps): () => Promise<void> {
	const { db, live } = deps
	const connections = new Set<pg.PoolClient>()
	let mayHaveMissed = false
	let processes = 1

	eventPool.on("connect", (connection) => {
		connections.add(connection)
		connection.once("end", () => {
			connections.delete(connection)
			mayHaveMissed = true
			// The adapter never hands a dead listener back, which would leave the pool a connection short for good.
			if (listens(connection)) connection.release(true)
		})
	})

	const isListening = (): boolean => [...connections].some(listens)
	const isAhead = ({ id, seq }: { id: string; seq: number }): boolean => seq > (live.latest(id)?.seq ?? 0)

	async function catchUp(schoolIds: string[]): Promise<void> {
		for (const { alert, ...school } of await latestAlerts(db).execute({ schoolIds })) {
			if (alert) live.deliver({ name: alert.status === "active" ? "alert:started" : "alert:ended", alert, ...school })
		}
	}

	return async () => {
		// A process that is gone may have stored something that it never published.
		const remaining = await io.sockets.adapter.serverCount()
		if (remaining < processes) mayHaveMissed = true
		processes = remaining

		const hasRecovered = mayHaveMissed && isListening()
		const stored = await schoolSeqs(db).execute()
		if (hasRecovered) mayHaveMissed = !isListening()

		if (stored.some(isAhead)) await delay(graceMs)
		const missed = stored.filter(isAhead)
		if (missed.length > 0) await catchUp(missed.map(({ id }) => id))
		for (const { id } of hasRecovered ? stored : missed) live.deliver({ name: "live:stale", schoolId: id })
		if (hasRecovered) await dropRevoked(io, deps)
	}
}
