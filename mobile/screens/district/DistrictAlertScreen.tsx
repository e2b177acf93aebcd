import type { ReactElement } from "react"
import { Screen } from "../../components/ui/Screen"

export function DistrictAlertScreen(): ReactElement {
	return <Screen title="Alert" />
}
