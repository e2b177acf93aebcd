import type { ReactElement } from "react"
import { Screen } from "../../components/ui/Screen"

export function SendAlertScreen(): ReactElement {
	return <Screen title="Send" />
}
