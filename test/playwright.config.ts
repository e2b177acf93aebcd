import { defineConfig } from "@playwright/test"
import { chromiumOptions } from "./browser/harness/chromium"

export default defineConfig({
	testDir: "browser",
	globalSetup: "./harness/buildServer.ts",
	forbidOnly: !!process.env.CI,
	fullyParallel: true,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: { launchOptions: chromiumOptions(), actionTimeout: 15_000, screenshot: "only-on-failure" },
})
