import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { BlankSlate } from "./BlankSlate"

type Props = { title?: string; message?: string; onRetry: () => void }

export function ErrorState(props: Props): ReactElement {
	const { title = "This did not load", message = "Check your connection, then try again.", onRetry } = props
	return (
		<BlankSlate
			icon="cloud-offline-outline"
			tint={theme.tints.redSoft}
			title={title}
			message={message}
			action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
		/>
	)
}
