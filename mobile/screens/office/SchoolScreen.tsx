import type { ReactElement } from "react"
import { Screen } from "../../components/ui/Screen"

export function SchoolScreen(): ReactElement {
	return <Screen title="School" />
}
