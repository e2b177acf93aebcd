import type { Alert } from "@musterbell/core/model/alert"
import { type ReactElement, useState } from "react"
import { Button } from "../ui/Button"
import { EndAlertSheet } from "./EndAlertSheet"

export function EndAlertButton({ alert, label = "End alert" }: { alert: Alert; label?: string }): ReactElement {
	const [asking, setAsking] = useState(false)
	return (
		<>
			<Button label={label} icon="stop-circle" variant="dark" onPress={() => setAsking(true)} />
			{asking && <EndAlertSheet alert={alert} onClose={() => setAsking(false)} />}
		</>
	)
}
