import {
	localPushToken,
	type PushGateway,
	type PushHandler,
	type PushPayload,
	type PushPermission,
} from "../pushGateway"

// A timer stands still while the computer sleeps, so long waits are cut up and checked against the clock.
const LONGEST_WAIT_MS = 30_000

/** The browser's Notification API. It lives only as long as the page, so nothing here can wake a closed one. */
export function browserPushGateway(): PushGateway {
	const handlers = new Set<PushHandler>()
	const timers = new Map<string, ReturnType<typeof setTimeout>>()

	function fire(payload: PushPayload): void {
		handlers.forEach((handler) => handler(payload, { tapped: false }))
		if (currentPermission() !== "granted") return
		const notification = new Notification(payload.title, { body: payload.body, tag: payload.id, silent: true })
		notification.onclick = () => {
			window.focus()
			notification.close()
			handlers.forEach((handler) => handler(payload, { tapped: true }))
		}
	}

	function cancel(id: string): void {
		clearTimeout(timers.get(id))
		timers.delete(id)
	}

	function schedule(at: Date, payload: PushPayload): void {
		cancel(payload.id)
		const waitMs = at.getTime() - Date.now()
		if (waitMs <= 0) return fire(payload)
		timers.set(
			payload.id,
			setTimeout(() => schedule(at, payload), Math.min(waitMs, LONGEST_WAIT_MS)),
		)
	}

	return {
		register: async () => localPushToken(),
		onReceive(handler) {
			handlers.add(handler)
			return () => handlers.delete(handler)
		},
		schedule: async (at, payload) => schedule(at, payload),
		cancel: async (id) => cancel(id),
		scheduledIds: async () => [...timers.keys()],
		permission: async () => currentPermission(),
		async requestPermission() {
			if (currentPermission() === "undecided") await Notification.requestPermission()
			return currentPermission()
		},
	}
}

function currentPermission(): PushPermission {
	if (!window.isSecureContext || !("Notification" in window)) return "unavailable"
	return Notification.permission === "default" ? "undecided" : Notification.permission
}
