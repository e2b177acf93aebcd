import { createApi } from "./api"
import { ApiError } from "./apiError"
import type { TokenStore } from "./device"

const RETRY_MS = 3000
/** Marks a stored token whose person has signed out, though the server has yet to hear of it. */
const SIGNED_OUT = "signedOut:"

export interface SessionToken {
	/** Null when nobody is signed in. It also takes up a sign-out that an earlier run left unfinished. */
	restore(): Promise<string | null>
	keep(token: string): Promise<void>
	/** A browser's tabs share one storage, and another tab may have signed someone else in since. */
	isKept(token: string | null): Promise<boolean>
	/** From now on it signs nobody in on this device. */
	discard(token: string): Promise<void>
	/** Resolves after the first attempt, and goes on trying until the server has heard. */
	revoke(token: string): Promise<void>
}

/** A session that the server still knows can be pushed to, so a sign-out made offline is finished later. */
export function sessionToken(serverUrl: string, tokens: TokenStore): SessionToken {
	let discarded: string | null = null

	async function revoke(token: string): Promise<void> {
		const isOver = await createApi(serverUrl, { token })
			.post("/auth/logout")
			.then(
				() => true,
				(error) => error instanceof ApiError && error.status === 401,
			)
		if (!isOver) setTimeout(() => revoke(token), RETRY_MS)
		else if (token === discarded) await tokens.clear().catch(() => {})
	}

	return {
		async restore() {
			const stored = await tokens.read()
			if (!stored?.startsWith(SIGNED_OUT)) return stored
			discarded = stored.slice(SIGNED_OUT.length)
			void revoke(discarded)
			return null
		},
		keep(token) {
			discarded = null
			return tokens.write(token)
		},
		isKept: async (token) => token === (await tokens.read().catch(() => token)),
		discard(token) {
			if (!tokens.isPrivate) return tokens.clear()
			discarded = token
			return tokens.write(SIGNED_OUT + token)
		},
		revoke,
	}
}
