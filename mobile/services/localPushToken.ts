import { localTokenPrefix } from "@musterbell/core/model/notice"
import { getRandomValues } from "expo-crypto"

export function localPushToken(): string {
	return localTokenPrefix + getRandomValues(new Uint32Array(4)).join("-")
}
