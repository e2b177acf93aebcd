import { type ChildProcess, spawn, type StdioOptions } from "node:child_process"
import { once } from "node:events"
import { createRequire } from "node:module"
import { setTimeout as delay } from "node:timers/promises"
import { parseArgs } from "node:util"
import { openDatabase } from "@musterbell/server/db/database"
import { migrateDatabase } from "@musterbell/server/db/migrate"
import { createLog } from "@musterbell/server/log"
import { chooseAddresses } from "./addresses"
import { createDatabase, findPostgres } from "./postgres"
import { quietExpo } from "./quietExpo"
import { seedSampleDistrict } from "./sample/seedSampleDistrict"
import { welcome } from "./welcome"

const { resolve } = createRequire(import.meta.url)

async function prepareDatabase(): Promise<string> {
	const url = await createDatabase(await findPostgres(), "musterbell_dev")
	const database = openDatabase(url, createLog("warn"))
	try {
		await migrateDatabase(database)
		await seedSampleDistrict(database.bulkDb)
	} finally {
		await database.close()
	}
	return url
}

function run(program: string, args: string[], env: NodeJS.ProcessEnv, stdio: StdioOptions): ChildProcess {
	return spawn(process.execPath, [resolve(program), ...args], { cwd: import.meta.dirname, env, stdio })
}

/** Expo builds the app when it is first asked for, so we ask before anyone else has to wait. */
async function untilAppIsBuilt(url: string): Promise<void> {
	let script: string | undefined
	while (!script) {
		await delay(250)
		const page = await fetch(url, { headers: { accept: "text/html" } }).catch(() => null)
		script = (await page?.text())?.match(/<script src="(.+?)"/)?.[1]
	}
	await (await fetch(new URL(script, url))).arrayBuffer()
}

async function main(): Promise<void> {
	const { lan } = parseArgs({ options: { lan: { type: "boolean", default: false } } }).values
	const addresses = await chooseAddresses(lan)
	const { port, publicUrl, expoPort } = addresses
	const serverEnv = { ...process.env, DATABASE_URL: await prepareDatabase(), DEV_ADDRESSES: JSON.stringify(addresses) }
	const expoEnv = { ...quietExpo, EXPO_PUBLIC_API_URL: publicUrl, EXPO_PACKAGER_PROXY_URL: publicUrl }

	console.log("Building the app. The first time, this takes a minute or two.")
	const children = [
		run("tsx/cli", ["watch", "--clear-screen=false", "server.ts"], serverEnv, ["ignore", "inherit", "inherit"]),
		run("expo/bin/cli", ["start", "--localhost", "--port", `${expoPort}`], expoEnv, ["ignore", "ignore", "inherit"]),
	]
	const exits = children.map((child) => once(child, "exit"))
	const signals = ["SIGINT", "SIGTERM", "SIGHUP"].map((signal) => new Promise((stop) => process.on(signal, stop)))
	const greet = (): void => console.log(welcome(addresses, lan))
	untilAppIsBuilt(`http://127.0.0.1:${port}`).then(greet, greet)

	const wasAsked = await Promise.race([Promise.race(signals).then(() => true), Promise.race(exits).then(() => false)])
	// Ctrl-C has reached them too, and tsx takes a second signal for impatience.
	await Promise.race([Promise.all(exits), delay(1000)])
	children.forEach((child) => child.kill())
	await Promise.all(exits)
	if (!wasAsked) throw new Error("The server or Expo has stopped, so the other was stopped too.")
}

main().then(
	() => process.exit(0),
	(error: Error) => {
		console.error(error.cause instanceof Error ? error.cause.message : error.message)
		process.exit(1)
	},
)
