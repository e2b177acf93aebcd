import type { Request, Response } from "express"
import type { Deps } from "../deps"
import { type Actor, authenticate, bearerToken } from "../features/auth/authenticate"

type Signature = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
	? Name | ParamNames<Rest>
	: Path extends `${string}:${infer Name}`
		? Name
		: never

interface Call<Names extends string = string> {
	deps: Deps
	/** Each has been checked to be a UUID. */
	params: Record<Names, string>
	body: unknown
	/** For the query string, uploads, and answers that are not JSON. */
	request: Request
	response: Response
}

/** What `answer` returns is sent as JSON. Nothing is a 204, unless it has written to `response` itself. */
export interface Route {
	signature: Signature
	status: number
	answer(call: Call): Promise<unknown>
}

interface RouteOptions {
	status?: number
	/** Heavy work gives way to it, and its session is checked on the pool that is kept for alerts. */
	urgent?: boolean
}

/** A route for someone who is signed in. */
export function route<Path extends Signature>(
	signature: Path,
	answer: (call: Call<ParamNames<Path>> & { actor: Actor }) => Promise<unknown>,
	{ status = 200, urgent = false }: RouteOptions = {},
): Route {
	async function answerActor(call: Call): Promise<unknown> {
		const { deps, request } = call
		const actor = await authenticate(deps, bearerToken(request.headers), urgent ? deps.alertDb : deps.db)
		return answer({ ...call, actor })
	}

	return { signature, status, answer: urgent ? (call) => call.deps.lanes.urgent(() => answerActor(call)) : answerActor }
}

export function publicRoute(signature: Signature, answer: (call: Call) => Promise<unknown>): Route {
	return { signature, status: 200, answer }
}
