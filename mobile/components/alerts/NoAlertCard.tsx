import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { useConnection } from "../../hooks/useConnection"
import { WakeLine } from "../notices/WakeLine"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

const rows = {
	calm: { title: "No alert in force", icon: "shield-checkmark", tint: theme.tints.greenSoft },
	checking: { title: "Checking for alerts…", icon: "sync", tint: theme.tints.greySoft },
	offline: { title: "No alert when last connected", icon: "help", tint: theme.tints.amberSoft },
} as const

/** Says that all is calm only when the server has said so, and could still say otherwise. */
export function NoAlertCard({ confirmed }: { confirmed: boolean }): ReactElement {
	const offline = useConnection().status === "offline"
	const connected = confirmed ? rows.calm : rows.checking

	return (
		<Card rows>
			<ListRow {...(offline ? rows.offline : connected)}>
				<WakeLine />
			</ListRow>
		</Card>
	)
}
