const shortestRestMs = 80
const longestRestMs = 1000

/**
 * Draws at once when asked, then rests for twice as long as that took, so that a flood of events leaves a slow
 * device time to answer taps. A throttle's fixed wait would be used up by the drawing itself.
 */
export function pace(draw: () => void): { ask: () => void; cancel: () => void } {
	let timer: ReturnType<typeof setTimeout> | undefined
	let owed = false

	function ask(): void {
		owed = timer !== undefined
		if (owed) return
		const startedAt = Date.now()
		draw()
		// React renders after this call has returned, and before any timer.
		timer = setTimeout(() => rest(2 * (Date.now() - startedAt)))
	}

	function rest(ms: number): void {
		timer = setTimeout(wake, Math.min(longestRestMs, Math.max(shortestRestMs, ms)))
	}

	function wake(): void {
		timer = undefined
		if (owed) ask()
	}

	return { ask, cancel: () => clearTimeout(timer) }
}
