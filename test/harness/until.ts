import { setTimeout as delay } from "node:timers/promises"

/** Waits until `find` gives something, and returns it. */
export async function until<Found>(what: string, find: () => Found | Promise<Found>, timeoutMs = 20_000) {
	for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await delay(10)) {
		const found = await find()
		if (found) return found as Exclude<NonNullable<Found>, false>
	}
	throw new Error(`Gave up waiting for ${what}`)
}
