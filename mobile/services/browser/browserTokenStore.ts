import type { TokenStore } from "../device"

const KEY = "musterbell.session"

export function browserTokenStore(): TokenStore {
	return {
		isPrivate: false,
		read: async () => localStorage.getItem(KEY),
		write: async (token) => localStorage.setItem(KEY, token),
		clear: async () => localStorage.removeItem(KEY),
	}
}
