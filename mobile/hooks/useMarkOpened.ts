import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"
import { AppState } from "react-native"
import { useServices } from "../contexts/ServicesContext"
import { useStores } from "../contexts/StoresContext"

/** An alert counts as opened once it is on the screen in front, not while it waits in a background tab. */
export function useMarkOpened(alertId: string): void {
	const { device } = useServices()
	const { deliveries } = useStores()
	const focused = useIsFocused()

	useEffect(() => {
		function markIfSeen(): void {
			if (focused && AppState.currentState === "active") deliveries.markOpened(alertId)
		}
		markIfSeen()
		return device.onForeground(markIfSeen)
	}, [alertId, focused, deliveries, device])
}
