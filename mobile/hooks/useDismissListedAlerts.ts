import { alertKey } from "@musterbell/core/rules/notices"
import { useEffect } from "react"
import { useStore } from "zustand"
import { useStores } from "../contexts/StoresContext"

/** The Alert tab shows each alert in force, and its end, so once it is in front their banners have done their work. */
export function useDismissListedAlerts(onAlertTab: boolean): void {
	const { notices, live } = useStores()
	const due = useStore(
		notices,
		({ banners }) => onAlertTab && banners.some(({ kind }) => kind === "alert" || kind === "alertEnded") && banners,
	)

	useEffect(() => {
		if (!due) return
		const listed = Object.values(live.getState().schools).flatMap(({ alert, lastEnded }) => alert ?? lastEnded ?? [])
		notices.dismiss(...listed.map(alertKey))
	}, [due, notices, live])
}
