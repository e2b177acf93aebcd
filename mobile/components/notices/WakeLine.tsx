import type { ReactElement } from "react"
import { useWakeStatus } from "../../hooks/useWakeStatus"
import { Text } from "../ui/Text"

export function WakeLine(): ReactElement {
	return (
		<Text variant="small" muted>
			{useWakeStatus().line}
		</Text>
	)
}
