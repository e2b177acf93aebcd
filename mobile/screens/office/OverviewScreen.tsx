import type { ReactElement } from "react"
import { OfficeView } from "../../components/office/OfficeView"

export function OverviewScreen(): ReactElement {
	return <OfficeView view="Overview" />
}
