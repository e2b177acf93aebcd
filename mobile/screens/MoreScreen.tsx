import type { ReactElement } from "react"
import { Screen } from "../components/ui/Screen"

export function MoreScreen(): ReactElement {
	return <Screen title="More" />
}
