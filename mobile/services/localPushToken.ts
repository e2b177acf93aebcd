import { localTokenPrefix } from "@musterbell/core/model/notice"
import { newId } from "../lib/newId"

export function localPushToken(): string {
	return localTokenPrefix + newId()
}
