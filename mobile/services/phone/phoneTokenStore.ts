import * as SecureStore from "expo-secure-store"
import type { TokenStore } from "../device"

const KEY = "musterbell.session"

export function phoneTokenStore(): TokenStore {
	// Readable while the phone is locked in a pocket, and never restored onto another phone.
	const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
	return {
		isPrivate: true,
		read: () => SecureStore.getItemAsync(KEY, options),
		write: (token) => SecureStore.setItemAsync(KEY, token, options),
		clear: () => SecureStore.deleteItemAsync(KEY, options),
	}
}
