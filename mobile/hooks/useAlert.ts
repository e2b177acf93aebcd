import type { Alert } from "@musterbell/core/model/alert"
import { useLive } from "./useLive"

export function useAlert(): Alert | null {
	return useLive((live) => live.alert)
}
