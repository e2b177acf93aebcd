import type { ReactElement } from "react"
import { Screen } from "../components/ui/Screen"

export function ActivityScreen(): ReactElement {
	return <Screen title="Activity" />
}
