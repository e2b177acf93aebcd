import { expect, onTestFinished } from "vitest"
import { type Person, person } from "../harness/person"
import { startServerProcess } from "../harness/production"
import { proxyToDatabase } from "../harness/proxy"
import { until } from "../harness/until"
import { startWorld } from "../harness/world"
import { signedInStores } from "../mobile/signedInStores"

/** How long a device may take, untouched, to be right again once a fault is over. */
export const recovery = { timeout: 5000 }

/** Two servers on one database. The frail one has a process of its own, and reaches the database through a proxy. */
export async function twoProcesses() {
	const steady = await startWorld({ pushSender: null })
	const wire = await proxyToDatabase(steady.databaseUrl)
	onTestFinished(steady.close)
	onTestFinished(wire.close)

	async function startFrail(settings: Record<string, string> = {}) {
		const mail = { SMTP_URL: steady.mailbox.url, MAIL_FROM: "alerts@district.example" }
		const started = await startServerProcess({ DATABASE_URL: wire.url, ...mail, ...settings })
		onTestFinished(async () => void (await started.stop()))
		return started
	}

	const [frail, school] = await Promise.all([startFrail(), steady.school()])
	const listeners =
		"select from pg_stat_activity where datname = current_database() and query like 'LISTEN%' and state = 'idle'"
	await until("both to listen", async () => (await steady.db.execute(listeners)).rowCount === 2)
	const throughFrail = (someone: Person) => person(frail.url, someone, school.id)
	return { ...school, steady, frail, wire, throughFrail, startFrail }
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
