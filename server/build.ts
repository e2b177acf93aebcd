import { build } from "esbuild"
import manifest from "./package.json" with { type: "json" }

// core is source. The other two are hundreds of small files, whose loading would slow every start.
const bundled = ["@musterbell/core", "drizzle-orm", "zod"]

await build({
	absWorkingDir: import.meta.dirname,
	entryPoints: {
		main: "src/main.ts",
		operator: "src/operator/main.ts",
		importWorker: "src/features/imports/importWorker.ts",
	},
	outdir: "dist",
	bundle: true,
	platform: "node",
	format: "esm",
	external: Object.keys(manifest.dependencies).filter((name) => !bundled.includes(name)),
})
