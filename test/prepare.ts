import { exec } from "node:child_process"
import { promisify } from "node:util"
import { findPostgres } from "../dev/postgres"
import { quietExpo } from "../dev/quietExpo"
import { findChromium } from "./browser/harness/chromium"

// Checks what the tests need, and exports the app that they open. `npm run bundles -w test -- web` exports just that.

const exportWeb = "npx expo export --platform web --source-maps"
const bundles = {
	web: { folder: "../mobile", command: exportWeb },
	dev: { folder: "../dev", command: `${exportWeb} --no-minify` },
}

async function build(name: string) {
	if (!Object.hasOwn(bundles, name)) throw new Error(`Choose from: ${Object.keys(bundles).join(", ")}.`)
	const { folder, command } = bundles[name as keyof typeof bundles]
	console.log(`Building the ${name} bundle`)
	await promisify(exec)(command, { cwd: new URL(folder, import.meta.url), env: quietExpo })
}

try {
	await findPostgres()
	findChromium()
	const chosen = process.argv.slice(2)
	// Side by side, since on two cores each uses only one.
	await Promise.all((chosen.length > 0 ? chosen : Object.keys(bundles)).map(build))
} catch (error) {
	console.error((error as Error).message)
	process.exitCode = 1
}
