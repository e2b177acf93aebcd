import { DrizzleQueryError } from "drizzle-orm"
import pg from "pg"

/** Connection faults, a lack of resources, a shutdown, and a session ended for idling. */
const outageCodes = /^(08|53|57|25P03)/

export function isDatabaseAway(error: unknown): boolean {
	if (!(error instanceof DrizzleQueryError)) return false
	return !(error.cause instanceof pg.DatabaseError) || outageCodes.test(error.cause.code ?? "")
}

/** For a failure to reach the database that did not come through Drizzle, so that it is answered like any other. */
export function asQueryFailure(cause: Error): never {
	throw new DrizzleQueryError("", [], cause)
}

/** The name of the unique index that refused a write, if that is what happened. */
export function duplicateIn(error: unknown): string | undefined {
	const cause = error instanceof DrizzleQueryError ? error.cause : undefined
	return cause instanceof pg.DatabaseError && cause.code === "23505" ? cause.constraint : undefined
}
