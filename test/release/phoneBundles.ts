import assert from "node:assert/strict"
import { execSync } from "node:child_process"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { quietExpo } from "../../dev/quietExpo"
import { devTraces } from "../harness/devTraces"

// Exports the app for iOS and Android, which catches what only a browser accepts. It is too slow for `npm test`.

const cwd = fileURLToPath(new URL("../../mobile", import.meta.url))
const env = { ...quietExpo, EXPO_PUBLIC_API_URL: "https://alerts.district.example" }

for (const platform of ["ios", "android"]) {
	const folder = `.expo/exports/${platform}`
	const command = `npx expo export --platform ${platform} --no-bytecode --source-maps --output-dir ${folder}`
	execSync(command, { cwd, env, stdio: ["ignore", "ignore", "inherit"] })
	assert.deepEqual(devTraces(join(cwd, folder)), [])
	console.log(`The ${platform} bundle exports, and holds nothing from dev/`)
}
