import type { Notice } from "@musterbell/core/model/notice"
import type { KeyValueStorage } from "../device"
import { localPushToken } from "../localPushToken"
import type { PushGateway, PushHandler, PushPermission } from "../pushGateway"
import { rememberedKeys } from "../rememberedKeys"

// A timer stands still while the computer sleeps, so a long wait is cut up and checked against the clock.
const LONGEST_WAIT_MS = 30_000

/** The browser's Notification API. It lives only as long as the page, so nothing here can wake a closed one. */
export function browserPushGateway(storage: KeyValueStorage): PushGateway {
	const handlers = new Set<PushHandler>()
	const timers = new Map<string, ReturnType<typeof setTimeout>>()
	const shown = rememberedKeys(storage, "musterbell.notified")

	async function fire(notice: Notice): Promise<void> {
		handlers.forEach((handler) => handler(notice, { tapped: false }))
		await shown.loaded
		if (currentPermission() !== "granted" || shown.has(notice.key)) return
		shown.add(notice.key)
		// Silent, because the page plays our own sound.
		const notification = new Notification(notice.title, { body: notice.body, tag: notice.key, silent: true })
		notification.onclick = () => {
			window.focus()
			notification.close()
			handlers.forEach((handler) => handler(notice, { tapped: true }))
		}
	}

	function cancel(key: string): void {
		clearTimeout(timers.get(key))
		timers.delete(key)
	}

	function schedule(at: Date, notice: Notice): void {
		cancel(notice.key)
		const waitMs = Math.min(at.getTime() - Date.now(), LONGEST_WAIT_MS)
		const checkAgain = (): void => schedule(at, notice)
		if (waitMs > 0) timers.set(notice.key, setTimeout(checkAgain, waitMs))
		// Chrome on Android lets no page make a notification. The app's own banner still shows.
		else fire(notice).catch(() => {})
	}

	return {
		register: async () => localPushToken(),
		onReceive(handler) {
			handlers.add(handler)
			return () => handlers.delete(handler)
		},
		schedule: async (at, notice) => schedule(at, notice),
		cancel: async (key) => cancel(key),
		scheduledKeys: async () => [...timers.keys()],
		soundedKeys: async () => [],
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
