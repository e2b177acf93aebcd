import { announce } from "@musterbell/core/rules/announcement"
import { useAlert } from "./useAlert"
import { useAnnouncement } from "./useAnnouncement"

/** It belongs to the whole app, since there are two Alert tabs while one covers unsaved work. */
export function useAlertAnnouncement(): void {
	const alert = useAlert()
	useAnnouncement(alert && announce(alert).text)
}
