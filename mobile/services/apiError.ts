import type { ErrorBody, FieldErrors } from "@musterbell/core/contract/errors"

const NO_CONNECTION = "No connection. Check your wifi or signal, then try again."
const NOT_ANSWERING = "The server is not answering. Try again in a moment."

/** A call that failed. Its message is fit to show. */
export class ApiError extends Error {
	/** Null when no answer came: there is no connection, or the call timed out. */
	readonly status: number | null
	readonly code: string | null
	readonly fields: FieldErrors

	/** An answer has no `refusal` when it comes from a proxy in front of the server. */
	constructor(status: number | null, refusal?: ErrorBody["error"]) {
		super(refusal?.message ?? (status === null ? NO_CONNECTION : NOT_ANSWERING))
		this.status = status
		this.code = refusal?.code ?? null
		this.fields = refusal?.fields ?? {}
	}

	/** The server understood and said no, so the same call would fail again. */
	get isRefusal(): boolean {
		return this.code !== null && this.status !== null && this.status < 500
	}
}
