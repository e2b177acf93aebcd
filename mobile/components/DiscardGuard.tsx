import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { opensAlertTab } from "../navigation/navigationRef"
import { ConfirmSheet } from "./ui/ConfirmSheet"

/** Asks before a screen with unsaved work is left. An alert that starts does not wait for the answer. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement | null {
	const navigation = useNavigation()
	const [leaving, setLeaving] = useState<NavigationAction | null>(null)

	usePreventRemove(when, ({ data: { action } }) => {
		if (opensAlertTab(action)) navigation.dispatch(action)
		else setLeaving(action)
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
