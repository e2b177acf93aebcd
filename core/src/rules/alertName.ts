import type { AlertType } from "../model/alert"
import { alertNames } from "./announcement"

/** "Lockdown", or "Lockdown drill" */
export function alertName({ type, isDrill }: { type: AlertType; isDrill?: boolean }): string {
	return alertNames[type] + (isDrill ? " drill" : "")
}
