import { useIsFocused, useRoute } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"
import { useAlert } from "../../hooks/useAlert"
import { useBottomInset } from "../../hooks/useBottomInset"
import { useDismissListedAlerts } from "../../hooks/useDismissListedAlerts"
import { useOpenTappedNotice } from "../../hooks/useOpenTappedNotice"
import { useSqueezed } from "../../hooks/useSpace"
import { useAnySheetOpen } from "../ui/OpenSheets"
import { NoticeDock, useDocked } from "./NoticeDock"

/** Notices dock below the screen, within reach of a thumb. There they cover no control, and push none down. */
export function WithNotices({ children }: { children: ReactNode }): ReactElement {
	const focused = useIsFocused()
	const isAlertTab = useRoute().name === "Alert"
	const covered = useAnySheetOpen()
	const insets = useSafeAreaInsets()
	const paddingBottom = useBottomInset()
	const squeezed = useSqueezed()
	const docked = useDocked(useAlert() !== null && isAlertTab)
	const shown = focused && !covered && docked !== null
	const screenInsets = useMemo(() => (shown ? { ...insets, bottom: 0 } : insets), [shown, insets])
	useOpenTappedNotice(focused)
	useDismissListedAlerts(focused && isAlertTab)

	return (
		<View style={styles.fill}>
			<SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
			{shown && <NoticeDock {...docked} brief={squeezed} style={{ paddingBottom }} />}
		</View>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
