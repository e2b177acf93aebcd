import { DrizzleQueryError } from "drizzle-orm"
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from "pino"

export type Log = Logger

/** A failed query carries its parameters, and those may be students' names or tokens. */
function describe(error: unknown): object {
	if (error instanceof DrizzleQueryError) return { ...describe(error.cause), query: error.query.slice(0, 500) }
	if (!(error instanceof Error)) return { message: String(error) }
	return { message: error.message, code: "code" in error ? error.code : undefined, stack: error.stack }
}

/** Log a failure as `{ error }`. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
	return pino({ level, serializers: { error: describe } }, destination)
}
