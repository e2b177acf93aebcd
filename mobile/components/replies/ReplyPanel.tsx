import type { Alert } from "@musterbell/core/model/alert"
import type { ReactNode } from "react"

export function ReplyPanel({ changeAlert }: { alert: Alert; changeAlert: ReactNode }): ReactNode {
	return changeAlert
}
