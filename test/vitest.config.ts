import { defineConfig } from "vitest/config"

const common = {
	// More would pass PostgreSQL's default limit of 100 connections.
	maxWorkers: 3,
	testTimeout: 60_000,
	hookTimeout: 60_000,
	expect: { poll: { timeout: 15_000 } },
}

export default defineConfig({
	test: {
		globalSetup: "harness/buildServer.ts",
		projects: [
			// These files share processes: loading the server afresh for each would take longer than its tests do.
			{ test: { ...common, name: "server", include: ["{core,server,faults,release}/**/*.test.ts"], isolate: false } },
			// These cannot, since the app's retries go on until its process ends.
			{ test: { ...common, name: "app", include: ["mobile/**/*.test.ts"] } },
		],
	},
})
