export function PendingItems(): null {
	return null
}
