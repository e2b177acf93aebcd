import { test as base, expect } from "@playwright/test"
import type { World, WorldOptions } from "../../harness/world"
import { type Entry, startBrowserWorld } from "./browserWorld"
import { type App, type AppOptions, type Login, openApp } from "./openApp"

interface Fixtures {
	entry: Entry
	worldOptions: WorldOptions
	/** This test's own server, database, clock and mailbox. */
	world: World
	open(person: Login | null, options?: AppOptions): Promise<App>
}

export const test = base.extend<Fixtures>({
	entry: ["production", { option: true }],
	worldOptions: [{}, { option: true }],

	async world({ entry, worldOptions }, runTest) {
		const world = await startBrowserWorld(entry, worldOptions)
		await runTest(world)
		await world.close()
	},

	async open({ browser, world }, runTest) {
		const apps: App[] = []
		await runTest(async (person, options) => {
			const app = await openApp(browser, world.url, person, options)
			apps.push(app)
			return app
		})
		const logs = apps.flatMap((app) => app.unexpectedLogs())
		await Promise.all(apps.map((app) => app.context.close()))
		expect(logs, "No screen logs an error or a warning").toEqual([])
	},
})
