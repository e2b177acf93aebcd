import type { ReactElement } from "react"
import { Screen } from "../../components/ui/Screen"

export function SchoolsScreen(): ReactElement {
	return <Screen title="Schools" />
}
