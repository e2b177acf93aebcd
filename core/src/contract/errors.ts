import type { z } from "zod"

/** A message for each field at fault, by its path: `destination`, `marks.3.location`. */
export type FieldErrors = Record<string, string>

export interface ErrorBody {
	error: { code: string; message: string; fields?: FieldErrors }
}

const mostFieldErrors = 50

export function fieldErrors(error: z.ZodError): FieldErrors {
	const issues = error.issues.slice(0, mostFieldErrors)
	// Reversed, so that a field's first fault is the one that stays.
	return Object.fromEntries(issues.reverse().map(({ path, message }) => [path.join(".") || "body", message]))
}
