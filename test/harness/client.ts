export interface Answer {
	status: number
	body: any
}

/** Calls the API as one person, or with no token as nobody. No status throws. */
export function apiClient(url: string, token?: string) {
	async function call(method: string, path: string, body?: unknown): Promise<Answer> {
		const isJson = body !== undefined && !(body instanceof FormData)
		const response = await fetch(url + path, {
			method,
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(isJson && { "content-type": "application/json" }),
			},
			body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
		})
		const answersJson = response.headers.get("content-type")?.includes("json")
		return { status: response.status, body: await (answersJson ? response.json() : response.text()) }
	}

	return {
		call,
		get: (path: string) => call("GET", path),
		post: (path: string, body?: unknown) => call("POST", path, body),
		put: (path: string, body?: unknown) => call("PUT", path, body),
		patch: (path: string, body?: unknown) => call("PATCH", path, body),
		delete: (path: string) => call("DELETE", path),
	}
}

/** The body of a call that must succeed. */
export async function ok<Body = Answer["body"]>(call: Promise<Answer>): Promise<Body> {
	const { status, body } = await call
	if (status >= 300) throw new Error(`The call got ${status}: ${JSON.stringify(body)}`)
	return body
}
