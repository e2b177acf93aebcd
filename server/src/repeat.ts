import { setTimeout as delay } from "node:timers/promises"
import type { Log } from "./log"

export interface Repeating {
	/** Runs the task now, or as soon as the run under way is over. */
	wake(): void
	/** Waits for the run under way. */
	stop(): Promise<void>
}

/** Runs a task after every pause, never twice at once. A failure is logged, and the next run comes as usual. */
export function repeat(pauseMs: number, task: () => Promise<void>, log: Log): Repeating {
	let pause = new AbortController()
	let stopped = false

	async function loop(): Promise<void> {
		while (!stopped) {
			await delay(pauseMs, undefined, { signal: pause.signal }).catch(() => {})
			pause = new AbortController()
			if (!stopped) await task().catch((error) => log.warn({ error }, "Background work failed"))
		}
	}

	const running = loop()
	return {
		wake: () => pause.abort(),
		stop() {
			stopped = true
			pause.abort()
			return running
		},
	}
}
