import { useIsFocused, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Message } from "./ui/Message"

/** On a tab, the way back to a screen that `useKeptUnderTabs` has kept. */
export function UnsavedWork(): ReactElement | null {
	const stack = useNavigation().getParent()
	if (!useIsFocused() || !stack?.canGoBack()) return null

	return (
		<Message
			kind="warning"
			title="Not saved yet."
			text="What you were working on is as you left it."
			action={{ label: "Continue", onPress: stack.goBack }}
		/>
	)
}
