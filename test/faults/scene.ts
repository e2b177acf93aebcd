import { expect, onTestFinished } from "vitest"
import { type Person, person } from "../harness/person"
import { startProduction } from "../harness/production"
import { proxyToDatabase } from "../harness/proxy"
import { until } from "../harness/until"
import { signedInStores } from "../mobile/signedInStores"

/** How long a device may take, untouched, to be right again once a fault is over. */
export const recovery = { timeout: 5000 }

/** Two real server processes on one database. The frail one reaches it through a proxy. */
export async function twoProcesses() {
	const production = await startProduction()
	const wire = await proxyToDatabase(production.databaseUrl)
	onTestFinished(async () => {
		wire.close()
		await production.close()
	})
	const frail = await production.addProcess({ DATABASE_URL: wire.url })
	const school = await production.school()
	const throughFrail = (someone: Person) => person(frail.url, someone, school.id)
	return { ...school, production, steady: production.server, frail, wire, throughFrail }
}

/** The app's own stores, signed in and live. */
export async function openApp(url: string, someone: Person) {
	const stores = await signedInStores(url, { login: someone })
	const schoolId = someone.schoolId ?? ""
	await until("the app to load", () => stores.live.getState().confirmed[schoolId])
	return { ...stores, shows: () => stores.live.getState().schools[schoolId] }
}

export async function expectAllToShow(apps: Awaited<ReturnType<typeof openApp>>[], alertId: string) {
	await expect.poll(() => apps.map((app) => app.shows().alert?.id), recovery).toEqual(apps.map(() => alertId))
}
