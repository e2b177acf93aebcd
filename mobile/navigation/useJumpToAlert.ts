import { useEffect } from "react"
import { useCloseAllSheets } from "../components/ui/OpenSheets"
import { useLive } from "../hooks/useLive"
import { openTab } from "./navigationRef"

export function useJumpToAlert(): void {
	const alertId = useLive((live) => live.alert?.id)
	const closeAllSheets = useCloseAllSheets()

	useEffect(() => {
		if (!alertId) return
		closeAllSheets()
		openTab("Alert")
	}, [alertId, closeAllSheets])
}
