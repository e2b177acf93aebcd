import { expect, jest, test } from "@jest/globals"
import { phoneTokenStore } from "@musterbell/mobile/services/phone/phoneTokenStore"
import * as SecureStore from "expo-secure-store"

jest.mock("expo-secure-store", () => {
	const keychain = new Map()
	return {
		AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
		getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
		setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
		deleteItemAsync: jest.fn(async (key) => keychain.delete(key)),
	}
})

test("the token is kept until it is cleared", async () => {
	await phoneTokenStore().write("secret")
	expect(await phoneTokenStore().read()).toBe("secret")

	await phoneTokenStore().clear()
	expect(await phoneTokenStore().read()).toBeNull()
})

test("the token can be read on a locked phone, and never leaves it in a backup", async () => {
	await phoneTokenStore().write("secret")

	expect(jest.mocked(SecureStore.setItemAsync).mock.calls[0]?.[2]).toEqual({
		keychainAccessible: "after first unlock, this device only",
	})
})

test("a failed read is not taken for being signed out", async () => {
	jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Keychain locked"))

	await expect(phoneTokenStore().read()).rejects.toThrow("Keychain locked")
})
