import { alertName } from "@musterbell/core/rules/alertName"
import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useStores } from "../contexts/StoresContext"
import type { SendDraft } from "../helpers/sendDraft"
import { openTab } from "../navigation/navigationRef"
import { isOnItsWay } from "../stores/sending"

/** When the Send screen may be left, and where a send that was stored leads. */
export function useSendExit(draft: SendDraft): void {
	const navigation = useNavigation()
	const { sending, notices, user } = useStores()

	// Someone who left during a send would never learn that it had failed.
	// The swipe back is turned off, because `beforeRemove` cannot stop it.
	useEffect(() => {
		navigation.setOptions({ gestureEnabled: false })
		return navigation.addListener("beforeRemove", (event) => isOnItsWay(sending.getState()) && event.preventDefault())
	}, [navigation, sending])

	useEffect(() => sending.giveUp, [sending])

	useEffect(
		() =>
			sending.onSent(({ outcome, alert }) => {
				if (outcome === "helpRequested") {
					notices.tell({ title: "Your call for help was sent", body: `${alertName(alert)} stays in force.` })
				}
				if (user.schoolId) return openTab("Alert")
				sending.keep({ draft: { ...draft, isDrill: alert.isDrill }, schoolName: alert.schoolName })
				openTab("Schools")
			}),
		[sending, notices, user, draft],
	)
}
