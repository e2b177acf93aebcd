import { type ErrorBody, fieldErrors } from "@musterbell/core/contract/errors"
import type { ErrorRequestHandler } from "express"
import { ZodError } from "zod"
import { duplicateIn, isDatabaseAway } from "../db/failures"
import type { Log } from "../log"
import { invalid, Refusal } from "./refusal"

export function refusalFor(error: unknown): Refusal {
	if (error instanceof Refusal) return error
	if (error instanceof ZodError) return invalid(fieldErrors(error))
	if (isDatabaseAway(error)) return new Refusal(503, "unavailable", "The server cannot reach its database. Try again.")
	if (duplicateIn(error)) return new Refusal(409, "duplicate", "This is already in use.")

	// Express and its body parser give their own refusals a status.
	const status = error instanceof Error && "status" in error ? Number(error.status) : 500
	if (status === 413) return new Refusal(status, "tooLarge", "This is too large to send.")
	if (status < 500) return new Refusal(status, "unreadable", "The request could not be read. Send JSON in UTF-8.")
	return new Refusal(500, "serverFault", "Something went wrong on the server. Try again.")
}

export function answerFailure(log: Log): ErrorRequestHandler {
	return (error, { method, path, ip }, response, next) => {
		if (response.headersSent) return next(error)
		const { status, code, message, fields } = refusalFor(error)
		if (status === 500) log.error({ error, method, path }, "A call failed")
		else log.info({ method, path, ip, status, code }, "Refused a call")
		response.status(status).json({ error: { code, message, fields } } satisfies ErrorBody)
	}
}
