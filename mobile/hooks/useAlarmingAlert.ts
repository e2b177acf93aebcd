import type { Alert } from "@musterbell/core/model/alert"
import { soundsFor } from "@musterbell/core/rules/notices"
import { useStore } from "zustand"
import { useStores } from "../contexts/StoresContext"
import { alertsInForce } from "../helpers/alertsInForce"

/** The newest alert in force that sounds for this person: their own school's, or any school's for the district. */
export function useAlarmingAlert(): Alert | undefined {
	const { live, user } = useStores()
	return useStore(live, ({ schools }) => alertsInForce(schools).find((alert) => soundsFor(alert, user)))
}
