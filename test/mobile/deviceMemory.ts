import type { KeyValueStorage, TokenStore } from "@musterbell/mobile/services/device"

/** What a device keeps while its app is closed. Hand the same one in again to restart the app. */
export function deviceMemory() {
	const items = new Map<string, string>()
	const storage: KeyValueStorage = {
		getItem: async (key) => items.get(key) ?? null,
		setItem: async (key, value) => void items.set(key, value),
		removeItem: async (key) => void items.delete(key),
	}
	const tokens: TokenStore = {
		isPrivate: true,
		read: () => storage.getItem("token"),
		write: (token) => storage.setItem("token", token),
		clear: () => storage.removeItem("token"),
	}
	return { items, storage, tokens }
}
