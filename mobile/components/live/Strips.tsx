import type { ReactElement } from "react"
import { AlertStrip } from "./AlertStrip"
import { OfflineStrip } from "./OfflineStrip"

export function Strips(): ReactElement {
	return (
		<>
			<AlertStrip />
			<OfflineStrip />
		</>
	)
}
