/** "Gym, Library and 4 more" */
export function someOf(names: string[], total: number): string {
	return names.join(", ") + (total > names.length ? ` and ${total - names.length} more` : "")
}
