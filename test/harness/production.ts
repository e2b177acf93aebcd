import { spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { fileURLToPath } from "node:url"
import { openDatabase } from "@musterbell/server/db/database"
import { createLog } from "@musterbell/server/log"
import { freePort } from "../../dev/freePort"
import { apiClient } from "./client"
import { startMailbox } from "./mailbox"
import { type SchoolShape, seedSchool } from "./seedSchool"
import { throwawayDatabase } from "./throwawayDatabase"

const builtServer = fileURLToPath(new URL("../../server/dist/main.js", import.meta.url))

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>
export type Production = Awaited<ReturnType<typeof startProduction>>

/** The built server, as `npm start` runs it. */
export async function startServerProcess(settings: Record<string, string>) {
	const PORT = settings.PORT ?? String(await freePort())
	const url = `http://127.0.0.1:${PORT}`
	const env = { ...process.env, HOST: "127.0.0.1", PORT, PUBLIC_URL: url, PUSH_RELAY_URL: "", ...settings }
	const child = spawn(process.execPath, [builtServer], { env, stdio: ["ignore", "pipe", "inherit"] })
	const takeAlong = () => child.kill("SIGKILL")
	process.once("exit", takeAlong)
	const exited = once(child, "exit").finally(() => process.off("exit", takeAlong))
	const logLines: string[] = []

	await new Promise<void>((resolve, reject) => {
		void exited.then(() => reject(new Error("The server did not start")))
		createInterface(child.stdout).on("line", (line) => {
			logLines.push(line)
			if (line.includes("is listening")) resolve()
		})
	})

	return {
		url,
		child,
		logLines,
		/** Resolves with the exit code. */
		async stop(signal: NodeJS.Signals = "SIGKILL"): Promise<number | null> {
			child.kill(signal)
			return (await exited)[0]
		},
	}
}

/** The production build in a process of its own, with its own database and a real SMTP server. */
export async function startProduction(extraSettings: Record<string, string> = {}) {
	const [{ url: databaseUrl, drop }, mailbox] = await Promise.all([throwawayDatabase(), startMailbox()])
	const settings = {
		DATABASE_URL: databaseUrl,
		SMTP_URL: mailbox.url,
		MAIL_FROM: "alerts@district.example",
		...extraSettings,
	}
	const database = openDatabase(databaseUrl, createLog("silent"))
	const processes: ServerProcess[] = []

	async function addProcess(overrides: Record<string, string> = {}) {
		const started = await startServerProcess({ ...settings, ...overrides })
		processes.push(started)
		return started
	}

	const server = await addProcess()
	return {
		url: server.url,
		server,
		settings: { ...settings, PUBLIC_URL: server.url },
		databaseUrl,
		db: database.bulkDb,
		mailbox,
		nobody: apiClient(server.url),
		addProcess,
		school: (shape?: SchoolShape) => seedSchool(database.bulkDb, server.url, new Date(), shape),
		async close() {
			await Promise.all([...processes.map((each) => each.stop()), database.close(), mailbox.close()])
			await drop()
		},
	}
}
