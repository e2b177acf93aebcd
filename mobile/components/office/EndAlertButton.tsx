import type { Alert } from "@musterbell/core/model/alert"
import { can } from "@musterbell/core/rules/permissions"
import { useState, type ComponentProps, type ReactElement } from "react"
import { useUser } from "../../hooks/useUser"
import { EndAlertSheet } from "../alerts/EndAlertSheet"
import { Button } from "../ui/Button"

type Props = { alert: Alert } & Pick<ComponentProps<typeof Button>, "variant" | "icon" | "compact">

export function EndAlertButton({ alert, ...look }: Props): ReactElement | null {
	const [ending, setEnding] = useState(false)
	if (!can(useUser().role, "endAlert")) return null

	return (
		<>
			<Button label="End alert" onPress={() => setEnding(true)} {...look} />
			<EndAlertSheet alert={alert} visible={ending} onClose={() => setEnding(false)} />
		</>
	)
}
