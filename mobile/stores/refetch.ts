import { ApiError } from "../services/apiError"
import type { SignIn } from "./base"
import type { Connection } from "./connection"

const RETRY_MS = 1000

/** Resolves after the first attempt, with whether an answer has been accepted. */
export type Refetch = <Answer>(path: string, accept: (answer: Answer) => void) => Promise<boolean>

/**
 * Only the newest fetch of a path is accepted. One that fails is tried again while the link is up;
 * once it is down, the next connect asks afresh.
 */
export function createRefetch({ api, onStop }: SignIn, connection: Connection): Refetch {
	const newest = new Map<string, Promise<boolean>>()
	onStop(() => newest.clear())

	return function refetch<Answer>(path: string, accept: (answer: Answer) => void): Promise<boolean> {
		const attempt: Promise<boolean> = api.get<Answer>(path).then(handleAnswer, handleFailure)
		const isNewest = (): boolean => newest.get(path) === attempt

		function handleAnswer(answer: Answer): boolean | Promise<boolean> {
			if (!isNewest()) return newest.get(path) ?? false
			accept(answer)
			return true
		}

		function handleFailure(error: unknown): boolean | Promise<boolean> {
			if (!(error instanceof ApiError)) throw error
			if (!isNewest()) return newest.get(path) ?? false
			if (!error.isRefusal && connection.getState().status === "live") {
				setTimeout(() => isNewest() && refetch(path, accept), RETRY_MS * (1 + Math.random()))
			}
			return false
		}

		newest.set(path, attempt)
		return attempt
	}
}
