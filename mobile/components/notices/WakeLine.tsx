export function WakeLine(): null {
	return null
}
