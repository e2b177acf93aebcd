import type { LoginBody } from "@musterbell/core/contract/auth"
import type { Realtime } from "@musterbell/mobile/services/realtime"
import { createSocket, socketRealtime } from "@musterbell/mobile/services/socketRealtime"
import { startBaseStores } from "@musterbell/mobile/stores/base"
import { createSession } from "@musterbell/mobile/stores/session"
import { randomUUID } from "node:crypto"
import { onTestFinished } from "vitest"
import { deviceMemory } from "./deviceMemory"

interface Options {
	/** Left out, the session is restored from `memory`. */
	login?: LoginBody
	memory?: ReturnType<typeof deviceMemory>
	realtime?: Realtime
}

/** The app's stores with no screen. They stop at sign-out, and when the test ends. */
export async function signedInStores(serverUrl: string, options: Options) {
	const { login, memory = deviceMemory(), realtime = socketRealtime(createSocket(serverUrl)) } = options
	const session = createSession({ serverUrl, ...memory })
	await (login ? session.signIn({ email: login.email, password: login.password }) : session.restore())

	const stores = startBaseStores({ session, realtime, storage: memory.storage, newId: randomUUID })
	session.subscribe(({ user }) => user || stores.stop())
	onTestFinished(stores.stop)
	return { ...stores, memory }
}
