import { once } from "node:events"
import { createServer as createHttpServer, type Server as HttpServer } from "node:http"
import type { AddressInfo } from "node:net"
import type { RequestHandler } from "express"
import { type Database, warmUp } from "./db/database"
import { createLanes } from "./db/lanes"
import type { Deps } from "./deps"
import { collectReceipts } from "./features/deliveries/receipts"
import { startTimedWork } from "./features/notices/startTimedWork"
import { createApi } from "./http/createApi"
import { drain } from "./http/drain"
import type { Log } from "./log"
import type { Clock } from "./ports/clock"
import type { Mailer } from "./ports/mailer"
import type { PushSender } from "./ports/pushSender"
import { acceptDevices } from "./realtime/acceptDevices"
import { dropRevoked } from "./realtime/dropRevoked"
import { createLive } from "./realtime/live"
import { createSocketServer, type SocketServer } from "./realtime/socketServer"
import { watchForGaps } from "./realtime/watchForGaps"
import { repeat } from "./repeat"

export interface ServerParts {
	/** Already migrated. Whoever opened it closes it. */
	database: Database
	mailer: Mailer
	pushSender: PushSender | null
	clock: Clock
	log: Log
	/** The program that reads an import's files: features/imports/importWorker.ts, or its bundle. */
	importProgram: URL
	/** Answers whatever is not a call of the API. */
	serveConsole?: RequestHandler
	settings: {
		host: string
		port: number
		/** Left out, it is the address that the server listens on. */
		publicUrl?: string
		trustProxy?: number
		hasPushRelay?: boolean
	}
}

export interface RunningServer {
	url: string
	http: HttpServer
	io: SocketServer
	/** Looks for what is due now, for whoever has moved the clock. */
	wakeTimedWork(): void
	/** Lets the calls under way finish, while devices reconnect to another process. */
	close(): Promise<void>
}

/** Longer than a proxy's usual minute, so that the proxy never reuses a connection that is just closing. */
const keepAliveTimeout = 75_000

export async function createServer(parts: ServerParts): Promise<RunningServer> {
	const { database, mailer, pushSender, clock, log, importProgram, serveConsole, settings } = parts
	const { db, alertDb, bulkDb, eventPool } = database
	await warmUp(alertDb)

	const http = createHttpServer({ keepAliveTimeout }).listen({
		host: settings.host,
		port: settings.port,
		backlog: 4096,
	})
	await once(http, "listening")
	const url = `http://${settings.host}:${(http.address() as AddressInfo).port}`

	const io = createSocketServer(eventPool, log)
	const live = createLive(io, { db, clock, log })
	const lanes = createLanes()
	const receipts = collectReceipts({ db, lanes, live, clock, log })
	const { publicUrl = url, trustProxy = 0, hasPushRelay = false } = settings
	const deps: Deps = {
		db,
		alertDb,
		bulkDb,
		lanes,
		live,
		receipts,
		mailer,
		clock,
		log,
		importProgram,
		publicUrl,
		hasPushRelay,
	}

	acceptDevices(io, deps)
	io.attach(http.on("request", createApi(deps, trustProxy, serveConsole)))

	const timedWork = startTimedWork(deps, pushSender)
	const background = [
		timedWork,
		repeat(1000, watchForGaps(io, eventPool, deps), log),
		repeat(1000, () => warmUp(alertDb), log),
		// Sessions expire, substitutes' accounts end and subscriptions lapse with no call to say so.
		repeat(15_000, () => dropRevoked(io, deps), log),
	]

	async function close(): Promise<void> {
		const drained = drain(http)
		io.engine.close()
		await Promise.all([drained, ...background.map((task) => task.stop())])
		await receipts.close()
		await io.sockets.adapter.close()
	}

	return { url, http, io, wakeTimedWork: timedWork.wake, close }
}
