import type { AlertType } from "@musterbell/core/model/alert"
import { type ReactElement, useState } from "react"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useNow } from "../../hooks/useNow"
import { DialButton } from "../live/DialButton"
import { Spinner } from "../ui/Spinner"
import { SendOutcome } from "./SendOutcome"

const SLOW_MS = 2000

/** Ten seconds is too long to watch a spinner in an emergency, so a slow send already offers the phone. */
export function OnItsWay({ type, subject }: { type: AlertType; subject: string }): ReactElement {
	const now = useNow(500)
	const [sentAt] = useState(now)
	const slow = now - sentAt >= SLOW_MS
	const look = alertLook[type]

	return (
		<SendOutcome
			icon={look.icon}
			tint={look}
			title={`Sending ${subject}…`}
			message={slow ? "The connection is slow. It may have reached nobody yet." : "You can let go."}
		>
			<Spinner large color={theme.colors.brand} />
			{slow && <DialButton to="office" />}
		</SendOutcome>
	)
}
