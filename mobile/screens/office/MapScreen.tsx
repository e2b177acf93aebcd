import type { ReactElement } from "react"
import { OfficeView } from "../../components/office/OfficeView"

export function MapScreen(): ReactElement {
	return <OfficeView view="Map" />
}
