import type { Acknowledgement, LiveEvent } from "@musterbell/core/contract/events"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Realtime } from "../services/realtime"
import type { SignIn } from "./base"
import { cacheIn } from "./cache"
import { createListeners, type Listen } from "./listeners"

/** A link that is back within this time is not worth a warning. */
const GRACE_MS = 1500

export interface ConnectionState {
	status: "connecting" | "live" | "offline"
	offlineSince: string | null
}

export interface Connection extends StoreApi<ConnectionState> {
	/** Fires on every connect and every return to the foreground: whenever something may have been missed. */
	onCatchUp: Listen
	onEvent: Listen<LiveEvent>
	acknowledge(acknowledgement: Acknowledgement): void
	wake(): void
}

export function startConnection({ session, storage, token, onStop }: SignIn, realtime: Realtime): Connection {
	const cache = cacheIn(storage)
	const store = createStore<ConnectionState>(() => ({ status: "connecting", offlineSince: null }))
	const catchUps = createListeners()
	const events = createListeners<LiveEvent>()
	let lastContact: string | null = null
	let grace = setTimeout(goOffline, GRACE_MS)

	function goOffline(): void {
		store.setState({ status: "offline", offlineSince: lastContact ?? new Date().toISOString() })
	}

	function noteContact(): void {
		lastContact = new Date().toISOString()
	}

	function keepContact(): void {
		if (lastContact) cache.write("lastContact", lastContact)
	}

	const link = realtime.open(token, {
		onConnect() {
			clearTimeout(grace)
			noteContact()
			keepContact()
			store.setState({ status: "live", offlineSince: null })
			catchUps.tell()
		},
		onHeartbeat: noteContact,
		onDisconnect() {
			if (store.getState().status !== "live") return
			keepContact()
			store.setState({ status: "connecting" })
			grace = setTimeout(goOffline, GRACE_MS)
		},
		onExpired: () => session.expire(token),
		onEvent: events.tell,
	})

	void cache.read("lastContact").then((cached) => (lastContact ??= cached))
	onStop(() => {
		clearTimeout(grace)
		link.close()
	})

	return {
		...store,
		onCatchUp: catchUps.listen,
		onEvent: events.listen,
		acknowledge: link.acknowledge,
		wake() {
			link.reconnect()
			catchUps.tell()
		},
	}
}
