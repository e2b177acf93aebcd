import { once } from "node:events"
import type { Server } from "node:http"

/** As long as the app itself waits for an answer. */
const deadlineMs = 10_000

/** Stops listening, and closes each connection once its call is answered. */
export async function drain(http: Server): Promise<void> {
	const sweep = setInterval(() => http.closeIdleConnections(), 50)
	await once(http.close(), "close", { signal: AbortSignal.timeout(deadlineMs) }).catch(() => http.closeAllConnections())
	clearInterval(sweep)
}
