import type { ReactElement } from "react"
import type { FallbackProps } from "react-error-boundary"
import { theme } from "../helpers/theme"
import { BlankSlate } from "./ui/BlankSlate"
import { Screen } from "./ui/Screen"

/** For what throws outside any screen, or inside BrokenScreen. It reads no store, so that it cannot throw too. */
export function BrokenApp({ resetErrorBoundary }: FallbackProps): ReactElement {
	return (
		<Screen>
			<BlankSlate
				icon="construct-outline"
				tint={theme.tints.redSoft}
				title="Musterbell stopped working"
				message="In an emergency, call the office."
				action={{ label: "Try again", icon: "refresh", onPress: resetErrorBoundary }}
			/>
		</Screen>
	)
}
