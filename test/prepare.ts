import { spawnSync } from "node:child_process"
import { fileURLToPath } from "node:url"
import { quietExpo } from "../dev/quietExpo"
import { findPostgres } from "../dev/postgres"
import { findChromium } from "./browser/harness/chromium"

// Checks what the tests need, and builds what they run. `npm run bundles -w test -- web` builds just that.

const exportWeb = "npx expo export --platform web --source-maps"
const builds = {
	server: { folder: "../server", command: "npm run build" },
	web: { folder: "../mobile", command: exportWeb },
	dev: { folder: "../dev", command: exportWeb },
}

function build(name: string) {
	if (!Object.hasOwn(builds, name)) throw new Error(`Choose from: ${Object.keys(builds).join(", ")}.`)
	const { folder, command } = builds[name as keyof typeof builds]
	console.log(`Building the ${name} bundle`)
	const cwd = fileURLToPath(new URL(folder, import.meta.url))
	const { status, stdout, stderr } = spawnSync(command, { cwd, env: quietExpo, shell: true, encoding: "utf8" })
	if (status !== 0) throw new Error(stdout + stderr)
}

try {
	await findPostgres()
	findChromium()
	const chosen = process.argv.slice(2)
	for (const name of chosen.length > 0 ? chosen : Object.keys(builds)) build(name)
} catch (error) {
	console.error((error as Error).message)
	process.exitCode = 1
}
