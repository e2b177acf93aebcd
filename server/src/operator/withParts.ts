import { smtpMailer } from "../adapters/smtpMailer"
import { openDatabase } from "../db/database"
import { migrateDatabase } from "../db/migrate"
import type { Deps } from "../deps"
import { createLog } from "../log"
import { systemClock } from "../ports/clock"
import { readSettings } from "../settings"

export type OperatorParts = Pick<Deps, "db" | "mailer" | "clock" | "publicUrl">

/** Runs one command with the server's own settings. It migrates too, since it may come before the first start. */
export async function withParts(work: (parts: OperatorParts) => Promise<void>): Promise<void> {
	const settings = readSettings(process.env)
	const database = openDatabase(settings.DATABASE_URL, createLog("silent"))
	const mailer = smtpMailer(settings.SMTP_URL, settings.MAIL_FROM)
	try {
		await migrateDatabase(database)
		await work({ db: database.bulkDb, mailer, clock: systemClock, publicUrl: settings.PUBLIC_URL })
	} finally {
		await database.close()
	}
}
