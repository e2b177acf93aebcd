import { useStore } from "zustand"
import { useServices } from "../contexts/ServicesContext"
import { useStores } from "../contexts/StoresContext"
import { type WakeStatus, wakeStatus } from "../helpers/wakeStatus"
import { useUser } from "./useUser"

export function useWakeStatus(): WakeStatus {
	const { kind } = useServices().device
	const { hasPushRelay, pushToken } = useUser()
	const { permission } = useStore(useStores().push)
	return wakeStatus({ kind, hasPushRelay, pushToken, permission })
}
