import type { ReactElement } from "react"
import { Screen } from "../../components/ui/Screen"

export function DrillsScreen(): ReactElement {
	return <Screen title="Drills" />
}
