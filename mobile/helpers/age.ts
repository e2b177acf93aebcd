/** How long something has waited: "just now", "2 min", "3 h", "2 days". */
export function ageOf(at: string, now: number): string {
	const minutes = Math.floor((now - Date.parse(at)) / 60_000)
	if (minutes < 1) return "just now"
	if (minutes < 120) return `${minutes} min`
	const hours = Math.floor(minutes / 60)
	return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`
}
