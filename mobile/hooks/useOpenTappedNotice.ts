import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useStore } from "zustand"
import { useCloseAllSheets } from "../components/ui/OpenSheets"
import { useStores } from "../contexts/StoresContext"
import { destinationOf } from "../helpers/noticeDestination"
import { openTab } from "../navigation/navigationRef"

/** A tap may launch the app, before there is any screen. So it waits in the store for the one in front. */
export function useOpenTappedNotice(focused: boolean): void {
	const { notices, user } = useStores()
	const navigation = useNavigation()
	const closeAllSheets = useCloseAllSheets()
	const notice = useStore(notices, (state) => state.toOpen)

	useEffect(() => {
		if (!notice || !focused) return
		notices.opened()
		closeAllSheets()
		const screen = destinationOf(notice.kind, user.role)
		if (screen === "School") navigation.navigate(screen, { schoolId: notice.schoolId })
		else openTab(screen)
	}, [notice, focused, notices, closeAllSheets, navigation, user.role])
}
