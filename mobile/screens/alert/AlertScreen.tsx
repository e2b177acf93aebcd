import type { ReactElement } from "react"
import { useAlert } from "../../hooks/useAlert"
import { ActiveAlert } from "./ActiveAlert"
import { IdleAlert } from "./IdleAlert"

export function AlertScreen(): ReactElement {
	const alert = useAlert()
	return alert ? <ActiveAlert key={alert.id} alert={alert} /> : <IdleAlert />
}
