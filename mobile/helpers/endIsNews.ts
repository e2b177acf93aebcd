import type { Alert } from "@musterbell/core/model/alert"
import { phonesMustStayQuiet } from "@musterbell/core/rules/notices"

const MINUTE_MS = 60_000

/** Whether an alert's end still belongs on the screen. After a real Lockdown, opening every door can take hours. */
export function endIsNews(alert: Alert, now: number): boolean {
	const minutes = phonesMustStayQuiet(alert) ? 240 : 15
	return alert.endedAt !== null && now - Date.parse(alert.endedAt) < minutes * MINUTE_MS
}
