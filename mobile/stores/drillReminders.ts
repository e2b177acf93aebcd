import type { Device } from "../services/device"
import type { BaseStores } from "./base"

export function startDrillReminders(_base: BaseStores, _device: Device): void {}
