import { ApiError } from "../services/apiError"
import type { SignIn } from "./base"
import type { Connection } from "./connection"

const RETRY_MS = 1000

/** Resolves after the first attempt, with whether it was answered. */
export type Refetch = <Answer>(path: string, accept: (answer: Answer) => void) => Promise<boolean>

/**
 * Only the newest fetch of a path is accepted. One that fails is tried again while the link is up;
 * once it is down, the next connect asks afresh.
 */
export function createRefetch({ api, onStop }: SignIn, connection: Connection): Refetch {
	const newest = new Map<string, symbol>()
	onStop(() => newest.clear())

	return async function refetch<Answer>(path: string, accept: (answer: Answer) => void): Promise<boolean> {
		const attempt = Symbol()
		const isNewest = (): boolean => newest.get(path) === attempt
		newest.set(path, attempt)

		try {
			const answer = await api.get<Answer>(path)
			if (isNewest()) accept(answer)
			return true
		} catch (error) {
			if (!(error instanceof ApiError)) throw error
			if (!error.isRefusal && connection.getState().status === "live") {
				setTimeout(() => isNewest() && refetch(path, accept), RETRY_MS * (1 + Math.random()))
			}
			return false
		}
	}
}
