import type { ReactElement } from "react"
import { Screen } from "../../components/ui/Screen"

export function OverviewScreen(): ReactElement {
	return <Screen title="Overview" />
}
