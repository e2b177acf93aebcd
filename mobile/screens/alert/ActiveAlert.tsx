import type { Alert } from "@musterbell/core/model/alert"
import type { ReactElement } from "react"
import { AlertStrip } from "../../components/live/AlertStrip"
import { ReplyPanel } from "../../components/replies/ReplyPanel"
import { Screen } from "../../components/ui/Screen"

export function ActiveAlert({ alert }: { alert: Alert }): ReactElement {
	return (
		<Screen strips={<AlertStrip />}>
			<ReplyPanel alert={alert} changeAlert={null} />
		</Screen>
	)
}
