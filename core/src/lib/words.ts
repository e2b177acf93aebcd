/** "Medical · Room 103", leaving out what is not known. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
	return parts.filter(Boolean).join(" · ")
}

/** "1 room", "3,000 students" */
export function counted(count: number, one: string, many = `${one}s`): string {
	return `${count.toLocaleString("en-US")} ${count === 1 ? one : many}`
}
