import type { ReactElement } from "react"
import { AlertStrip } from "../live/AlertStrip"
import { OfflineStrip } from "../live/OfflineStrip"

export function Strips(): ReactElement {
	return (
		<>
			<AlertStrip />
			<OfflineStrip />
		</>
	)
}
