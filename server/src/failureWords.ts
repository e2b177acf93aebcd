import { DrizzleQueryError } from "drizzle-orm"

/** What went wrong, for whoever is at the terminal. A failed query's own message is only its SQL. */
export function failureWords(failure: Error): string {
	const error: NodeJS.ErrnoException = (failure instanceof DrizzleQueryError && failure.cause) || failure
	return error.message || String(error.code)
}
