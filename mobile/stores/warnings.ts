import type { Device } from "../services/device"
import type { BaseStores } from "./base"

export function startWarnings(_base: BaseStores, _device: Device): object {
	return {}
}
