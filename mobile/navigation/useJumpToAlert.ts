import { useEffect, useRef } from "react"
import { Keyboard } from "react-native"
import { useStore } from "zustand"
import { useCloseAllSheets } from "../components/ui/OpenSheets"
import { useStores } from "../contexts/StoresContext"
import { useAlarmingAlert } from "../hooks/useAlarmingAlert"
import { sendComesFirst } from "../stores/sending"
import { isOnSendScreen, openTab } from "./navigationRef"

/** Shows each new alert once, from wherever the person is. It waits for a send that is held or awaits Retry. */
export function useJumpToAlert(): void {
	const { sending, user } = useStores()
	const closeAllSheets = useCloseAllSheets()
	const alertId = useAlarmingAlert()?.id
	const waiting = useStore(sending, (state) => !!alertId && sendComesFirst(state, alertId))
	const shown = useRef(new Set<string>())

	useEffect(() => {
		if (!alertId || shown.current.has(alertId)) return
		// A district administrator may be warning one school after another, and is never pulled out of that.
		const onRound = !user.schoolId && (sending.getState().kept || isOnSendScreen())
		if (waiting && !onRound) return
		shown.current.add(alertId)
		if (onRound) return

		Keyboard.dismiss()
		closeAllSheets()
		openTab("Alert")
	}, [alertId, waiting, user, sending, closeAllSheets])
}
