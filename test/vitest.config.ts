import { defineConfig } from "vitest/config"

export default defineConfig({
	test: {
		include: ["**/*.test.ts"],
		exclude: ["node_modules", "browser", "phone"],
		// A process that the server forks inherits this, and so can run from source.
		execArgv: ["--import", "tsx"],
		// More would pass PostgreSQL's default limit of 100 connections.
		maxWorkers: 3,
		testTimeout: 60_000,
		hookTimeout: 60_000,
		expect: { poll: { timeout: 15_000 } },
	},
})
