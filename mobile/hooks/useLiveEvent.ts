import type { LiveEvent } from "@musterbell/core/contract/events"
import { useEffect, useEffectEvent } from "react"
import { useStores } from "../contexts/StoresContext"

export function useLiveEvent(listener: (event: LiveEvent) => void): void {
	const { live } = useStores()
	const handleEvent = useEffectEvent(listener)
	useEffect(() => live.onEvent((event) => handleEvent(event)), [live])
}
