import type { ReactElement } from "react"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import type { ApiError } from "../../services/apiError"
import { DialButton } from "../live/DialButton"
import { Button } from "../ui/Button"
import { SendOutcome } from "./SendOutcome"

type Props = { subject: string; isDrill: boolean; error: ApiError }

export function SendFailure({ subject, isDrill, error }: Props): ReactElement {
	const { sending } = useStores()
	const words = error.isRefusal
		? { title: "Not sent — call the office", message: error.message }
		: {
				title: "No connection — call the office",
				message: `Your ${subject} may have reached nobody. It will not go out later by itself.`,
			}

	return (
		<SendOutcome icon="cloud-offline" tint={theme.tints.red} {...words}>
			<Button label="Retry" icon="refresh" variant="danger" onPress={sending.retry} />
			<DialButton to="office" />
			{!isDrill && <DialButton to="emergency" variant="secondary" />}
			<Button label="Stop trying" variant="quiet" onPress={sending.giveUp} />
		</SendOutcome>
	)
}
