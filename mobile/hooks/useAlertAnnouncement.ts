import { alertNotice } from "@musterbell/core/rules/notices"
import { useStores } from "../contexts/StoresContext"
import { useAlarmingAlert } from "./useAlarmingAlert"
import { useAnnouncement } from "./useAnnouncement"

/** It belongs to the whole app, since there are two Alert tabs while one covers unsaved work. */
export function useAlertAnnouncement(): void {
	const { user } = useStores()
	const alert = useAlarmingAlert()
	useAnnouncement(alert && alertNotice(alert, user.role).body)
}
