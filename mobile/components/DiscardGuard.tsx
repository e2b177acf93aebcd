import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { tabOpenedBy } from "../navigation/navigationRef"
import { useKeptUnderTabs } from "../navigation/useKeptUnderTabs"
import { ConfirmSheet } from "./ui/ConfirmSheet"

/** Asks before a screen with unsaved work is left. An alert that starts asks nothing, and opens over it. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement | null {
	const navigation = useNavigation()
	const [leaving, setLeaving] = useState<NavigationAction | null>(null)

	useKeptUnderTabs(when)
	usePreventRemove(when, ({ data: { action } }) => {
		if (!tabOpenedBy(action)) setLeaving(action)
	})

	return (
		leaving && (
			<ConfirmSheet
				destructive
				title="Discard your changes?"
				message="What you entered here has not been saved."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				onConfirm={() => navigation.dispatch(leaving)}
				onClose={() => setLeaving(null)}
			/>
		)
	)
}
