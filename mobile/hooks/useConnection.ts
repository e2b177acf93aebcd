import { useStore } from "zustand"
import { useStores } from "../contexts/StoresContext"
import type { ConnectionState } from "../stores/connection"

export function useConnection(): ConnectionState {
	return useStore(useStores().connection)
}
