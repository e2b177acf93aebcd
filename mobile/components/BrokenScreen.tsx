import type { ReactElement } from "react"
import type { FallbackProps } from "react-error-boundary"
import { theme } from "../helpers/theme"
import { openTab } from "../navigation/navigationRef"
import { AlertStrip } from "./live/AlertStrip"
import { DialButton } from "./live/DialButton"
import { SilenceButton } from "./notices/SilenceButton"
import { BlankSlate } from "./ui/BlankSlate"
import { Screen } from "./ui/Screen"

export function BrokenScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
	function handleBack(): void {
		openTab("Alert")
		resetErrorBoundary()
	}

	return (
		<Screen strips={<AlertStrip />}>
			<BlankSlate
				icon="construct-outline"
				tint={theme.tints.redSoft}
				title="This screen stopped working"
				message="Alerts will still sound on this device."
				action={{ label: "Back to Alert", onPress: handleBack }}
			>
				<SilenceButton />
				<DialButton to="office" />
			</BlankSlate>
		</Screen>
	)
}
