import { type FieldErrors, fieldErrors } from "@musterbell/core/contract/errors"
import { useState } from "react"
import { ZodError } from "zod"
import { ApiError } from "../services/apiError"

interface Outcome {
	busy: boolean
	/** Why it failed, in words fit to show. */
	error: string | null
	fields: FieldErrors
}

interface Action<Args extends unknown[]> extends Outcome {
	/** Answers whether it succeeded, and never throws. */
	run: (...args: Args) => Promise<boolean>
	reset: () => void
}

const atRest: Outcome = { busy: false, error: null, fields: {} }

function explain(failure: unknown): Omit<Outcome, "busy"> {
	if (failure instanceof ZodError)
		return { error: "Check what is marked, then try again.", fields: fieldErrors(failure) }
	if (failure instanceof ApiError) return { error: failure.message, fields: failure.fields }
	console.error(failure)
	return { error: "That did not work. Try again.", fields: {} }
}

/** Something that a person asked for, which may be slow or fail. A form's own `schema.parse` belongs inside it. */
export function useAction<Args extends unknown[]>(perform: (...args: Args) => unknown): Action<Args> {
	const [outcome, setOutcome] = useState(atRest)

	async function run(...args: Args): Promise<boolean> {
		setOutcome({ ...atRest, busy: true })
		try {
			await perform(...args)
			setOutcome(atRest)
			return true
		} catch (failure) {
			setOutcome({ busy: false, ...explain(failure) })
			return false
		}
	}

	return { ...outcome, run, reset: () => setOutcome(atRest) }
}
