export function msBetween(from: string, to: string): number {
	return Math.max(0, Date.parse(to) - Date.parse(from))
}

/** "0.4 s", "42 s", "3 min 12 s", "1 h 5 min". It rounds up, so nothing reads as quicker than it was. */
export function durationWords(ms: number): string {
	if (ms <= 10_000) return `${Math.ceil(ms / 100) / 10} s`
	const [total, large, small] =
		ms < 3_600_000 ? [Math.ceil(ms / 1000), "min", "s"] : [Math.ceil(ms / 60_000), "h", "min"]
	const parts = [total >= 60 && `${Math.floor(total / 60)} ${large}`, total % 60 > 0 && `${total % 60} ${small}`]
	return parts.filter(Boolean).join(" ")
}

export function timeBetween(from: string, to: string): string {
	return durationWords(msBetween(from, to))
}
