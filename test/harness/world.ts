import { smtpMailer } from "@musterbell/server/adapters/smtpMailer"
import { createServer, type ServerParts } from "@musterbell/server/createServer"
import { openDatabase } from "@musterbell/server/db/database"
import { migrateDatabase } from "@musterbell/server/db/migrate"
import { createLog } from "@musterbell/server/log"
import type { Push } from "@musterbell/server/ports/pushSender"
import { apiClient } from "./client"
import { startMailbox } from "./mailbox"
import { type SchoolShape, seedSchool } from "./seedSchool"
import { throwawayDatabase } from "./throwawayDatabase"

export type World = Awaited<ReturnType<typeof startWorld>>
export type WorldOptions = Partial<Omit<ServerParts, "settings">> & { settings?: Partial<ServerParts["settings"]> }

/** Runs like any clock, and can also be moved ahead. */
function movableClock() {
	let offsetMs = 0
	return { now: () => new Date(Date.now() + offsetMs), advance: (ms: number) => void (offsetMs += ms) }
}

/** The real server, in this process, with a database of its own and a real SMTP server. */
export async function startWorld({ settings, ...parts }: WorldOptions = {}) {
	const log = parts.log ?? createLog("error")
	const [{ url: databaseUrl, drop }, mailbox] = await Promise.all([throwawayDatabase(), startMailbox()])
	const database = openDatabase(databaseUrl, log)
	await migrateDatabase(database)

	const clock = movableClock()
	const pushes: Push[] = []
	const server = await createServer({
		database,
		mailer: smtpMailer(mailbox.url, "Musterbell <alerts@district.example>"),
		pushSender: {
			async send(push) {
				pushes.push(push)
				return "accepted"
			},
		},
		clock,
		log,
		importProgram: new URL("../../server/dist/importWorker.js", import.meta.url),
		settings: { host: "127.0.0.1", port: 0, ...settings },
		...parts,
	})

	return {
		url: server.url,
		server,
		database,
		databaseUrl,
		db: database.bulkDb,
		clock,
		mailbox,
		pushes,
		nobody: apiClient(server.url),
		school: (shape?: SchoolShape) => seedSchool(database.bulkDb, server.url, clock.now(), shape),
		async close() {
			server.http.closeAllConnections()
			await server.close()
			await Promise.all([database.close(), mailbox.close()])
			await drop()
		},
	}
}
