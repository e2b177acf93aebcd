import { getRandomValues } from "expo-crypto"

/** A version 4 UUID. A browser offers `randomUUID` only over https, and no send may fail for the want of it. */
export function newId(): string {
	const digits = Array.from(getRandomValues(new Uint8Array(30)), (byte) => (byte % 16).toString(16)).join("")
	return digits.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, "$1-$2-4$3-8$4-$5")
}
