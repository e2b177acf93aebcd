import { build } from "esbuild"
import manifest from "./package.json" with { type: "json" }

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
	// core is source, so it goes into the bundle.
	external: Object.keys(manifest.dependencies).filter((name) => name !== "@musterbell/core"),
})
