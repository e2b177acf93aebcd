import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"
import { useStore } from "zustand"
import { useStores } from "../../contexts/StoresContext"
import { isOnSendScreen } from "../../navigation/navigationRef"
import { Message } from "../ui/Message"

/** Says where an alert was just sent. Its answers wait for the next school, until the list is left. */
export function KeptAnswers(): ReactElement | null {
	const { sending } = useStores()
	const kept = useStore(sending, (state) => state.kept)
	const focused = useIsFocused()

	useEffect(() => {
		if (!focused && !isOnSendScreen()) sending.keep(null)
	}, [focused, sending])

	return (
		kept && (
			<Message
				strip
				kind="success"
				title={`Sent to ${kept.schoolName}.`}
				text="Your answers are kept for the next school."
			/>
		)
	)
}
