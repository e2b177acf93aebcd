import { once } from "node:events"
import { relayPushSender } from "./adapters/relayPushSender"
import { smtpMailer } from "./adapters/smtpMailer"
import { createServer } from "./createServer"
import { openDatabase } from "./db/database"
import { migrateDatabase } from "./db/migrate"
import { failureWords } from "./failureWords"
import { consoleFolder } from "./folders"
import { builtConsole } from "./http/builtConsole"
import { createLog } from "./log"
import { systemClock } from "./ports/clock"
import { readSettings } from "./settings"

async function main(): Promise<void> {
	const settings = readSettings(process.env)
	const log = createLog("info")
	const database = openDatabase(settings.DATABASE_URL, log)
	await migrateDatabase(database)

	const server = await createServer({
		database,
		mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
		pushSender: settings.PUSH_RELAY_URL ? relayPushSender(settings.PUSH_RELAY_URL) : null,
		clock: systemClock,
		log,
		importProgram: new URL("importWorker.js", import.meta.url),
		serveConsole: builtConsole(consoleFolder),
		settings: {
			host: settings.HOST,
			port: settings.PORT,
			publicUrl: settings.PUBLIC_URL,
			trustProxy: settings.TRUST_PROXY,
			hasPushRelay: settings.PUSH_RELAY_URL !== undefined,
		},
	})
	log.info({ url: server.url }, "Musterbell is listening")

	await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")])
	log.info("Stopping")
	await server.close()
	await database.close()
}

main().then(
	() => process.exit(0),
	(error: Error) => {
		console.error(`Musterbell could not run:\n${failureWords(error)}`)
		process.exit(1)
	},
)
