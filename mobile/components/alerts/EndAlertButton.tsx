import type { Alert } from "@musterbell/core/model/alert"
import { type ComponentProps, type ReactElement, useState } from "react"
import { Button } from "../ui/Button"
import { EndAlertSheet } from "./EndAlertSheet"

type Props = { alert: Alert } & Partial<Pick<ComponentProps<typeof Button>, "label" | "variant" | "icon" | "compact">>

export function EndAlertButton({ alert, ...look }: Props): ReactElement {
	const [asking, setAsking] = useState(false)
	return (
		<>
			<Button label="End alert" icon="stop-circle" variant="dark" onPress={() => setAsking(true)} {...look} />
			{asking && <EndAlertSheet alert={alert} onClose={() => setAsking(false)} />}
		</>
	)
}
