/**
 * Waits for something audible to end. Players and voices can fail, or fall silent without a word,
 * and neither may hold up the rest of an alarm: so this always resolves.
 */
export function untilDone(start: (done: () => void) => unknown, stop: AbortSignal, timeoutMs: number): Promise<void> {
	return new Promise((resolve) => {
		if (stop.aborted) return resolve()
		const timer = setTimeout(done, timeoutMs)
		stop.addEventListener("abort", done)
		new Promise((started) => started(start(done))).catch(done)

		function done(): void {
			clearTimeout(timer)
			stop.removeEventListener("abort", done)
			resolve()
		}
	})
}
