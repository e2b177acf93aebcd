import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { sampleDomain, samplePassword } from "../../dev/sample/district"

/** What an exported bundle holds of dev/, test/ or bench/: files, by its source maps, and the sample logins. */
export function devTraces(folder: string) {
	const files = readdirSync(folder, { recursive: true, encoding: "utf8" })
	const read = (pattern: RegExp) =>
		files.filter((file) => pattern.test(file)).map((file) => readFileSync(join(folder, file), "utf8"))

	const code = read(/\.js$/).join("\n")
	// esbuild names each source in a comment instead.
	const sources: string[] = [
		...read(/\.map$/).flatMap((map) => JSON.parse(map).sources),
		...(code.match(/^\/\/ \S+\.ts$/gm) ?? []),
	]
	if (!sources.some((source) => source.includes("core/src/"))) throw new Error(`${folder} does not name its sources`)

	return [
		...sources.filter((source) => !source.includes("node_modules") && /^[/. ]*(dev|test|bench)\//.test(source)),
		...[sampleDomain, samplePassword].filter((secret) => code.includes(secret)),
	]
}
