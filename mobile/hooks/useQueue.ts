import { useStore } from "zustand"
import { useStores } from "../contexts/StoresContext"
import type { QueueItem } from "../stores/queue"

export function useQueue(): QueueItem[] {
	return useStore(useStores().queue, ({ value }) => value)
}
