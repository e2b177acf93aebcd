import type { FieldErrors } from "@musterbell/core/contract/errors"

/** Thrown to refuse a call. Its message is shown to the user as it is. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
		readonly fields?: FieldErrors,
	) {
		super(message)
	}
}

export function invalid(fields: FieldErrors): Refusal {
	const messages = new Set(Object.values(fields))
	return new Refusal(400, "invalid", [...messages].slice(0, 3).join(" "), fields)
}

/** Another school's record gets this too, so that nobody learns that it exists. */
export function notFound(): Refusal {
	return new Refusal(404, "notFound", "This was not found. It may have been removed.")
}

/** The one row that a query was to find. */
export function found<Row>([row]: Row[]): Row {
	if (row === undefined) throw notFound()
	return row
}
