import type { LoginBody, SignedIn } from "@musterbell/core/contract/auth"
import type { UpdateMeBody } from "@musterbell/core/contract/me"
import type { Me } from "@musterbell/core/model/user"
import { createStore, type StoreApi } from "zustand/vanilla"
import { type Api, createApi } from "../services/api"
import type { KeyValueStorage, TokenStore } from "../services/device"
import { sessionToken } from "../services/sessionToken"
import { cacheIn } from "./cache"

const KEYCHAIN_RETRY_MS = 1000

interface SessionState {
	restoring: boolean
	user: Me | null
	token: string | null
	api: Api
	/** The server ended the last session; the person did not ask to leave. */
	expired: boolean
}

export interface Session extends StoreApi<SessionState> {
	restore(): Promise<void>
	signIn(credentials: LoginBody): Promise<void>
	requestLink(email: string): Promise<void>
	signInByLink(token: string): Promise<void>
	setUser(user: Me): Promise<void>
	updateMe(changes: UpdateMeBody): Promise<void>
	signOut(): Promise<void>
	expire(token: string): void
}

interface SessionParts {
	serverUrl: string
	tokens: TokenStore
	storage: KeyValueStorage
}

export function createSession({ serverUrl, tokens, storage }: SessionParts): Session {
	const cache = cacheIn(storage)
	const stored = sessionToken(serverUrl, tokens)
	const signedOut = { restoring: false, user: null, token: null, api: createApi(serverUrl), expired: false }
	const store = createStore<SessionState>(() => ({ ...signedOut, restoring: true }))

	const apiFor = (token: string): Api => createApi(serverUrl, { token, onExpired: () => expire(token) })

	function enter({ token, user }: SignedIn): void {
		store.setState({ ...signedOut, token, user, api: apiFor(token) })
	}

	async function leave({ expired }: { expired: boolean }): Promise<void> {
		const { token } = store.getState()
		store.setState({ ...signedOut, expired })
		if (!token) return
		if (await stored.isKept(token)) {
			await Promise.allSettled([expired ? tokens.clear() : stored.discard(token), cache.wipe()])
		}
		if (!expired) await stored.revoke(token)
	}

	function expire(token: string): void {
		if (token === store.getState().token) void leave({ expired: true })
	}

	async function restore(): Promise<void> {
		try {
			const [token, user] = await Promise.all([stored.restore(), cache.read("user")])
			if (token && user && !store.getState().user) enter({ token, user })
		} catch {
			// The keychain may only be locked. Signing in stays possible, in case it never opens.
			if (!store.getState().user) setTimeout(restore, KEYCHAIN_RETRY_MS)
		}
		store.setState({ restoring: false })
	}

	function signOut(): Promise<void> {
		return leave({ expired: false })
	}

	async function signInAt(path: string, body: object): Promise<void> {
		const signedIn = await signedOut.api.post<SignedIn>(path, body)
		await (store.getState().user ? signOut() : cache.wipe())
		await stored.keep(signedIn.token)
		cache.write("user", signedIn.user)
		enter(signedIn)
	}

	async function setUser(user: Me): Promise<void> {
		const isSignedIn = (): boolean => user.id === store.getState().user?.id
		if (isSignedIn()) store.setState({ user })
		if ((await stored.isKept(store.getState().token)) && isSignedIn()) cache.write("user", user)
	}

	return {
		...store,
		restore,
		signIn: (credentials) => signInAt("/auth/login", credentials),
		requestLink: (email) => signedOut.api.post("/auth/link/request", { email }),
		signInByLink: (token) => signInAt("/auth/link", { token }),
		setUser,
		updateMe: (changes) => store.getState().api.patch<Me>("/me", changes).then(setUser),
		signOut,
		expire,
	}
}
