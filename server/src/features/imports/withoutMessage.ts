/** A failure reaches the server's log, and a parser's may quote a row. This keeps only its kind and its place. */
export function withoutMessage(failure: unknown): Error {
	const { name, message, stack = "" } = failure instanceof Error ? failure : new Error()
	return Object.assign(new Error(name), { stack: stack.replace(message, "") })
}
