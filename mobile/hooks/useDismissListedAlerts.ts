import { alertKey } from "@musterbell/core/rules/notices"
import { useEffect } from "react"
import { useStore } from "zustand"
import { useStores } from "../contexts/StoresContext"
import { alertsInForce } from "../helpers/alertsInForce"

/** The Alert tab shows each alert in force in full, so once it is in front their banners have done their work. */
export function useDismissListedAlerts(onAlertTab: boolean): void {
	const { notices, live } = useStores()
	const due = useStore(notices, ({ banners }) => onAlertTab && banners.some(({ kind }) => kind === "alert") && banners)

	useEffect(() => {
		if (due) notices.dismiss(...alertsInForce(live.getState().schools).map(alertKey))
	}, [due, notices, live])
}
