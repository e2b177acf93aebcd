import { useIsFocused, useRoute } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { useAlert } from "../../hooks/useAlert"
import { useDismissListedAlerts } from "../../hooks/useDismissListedAlerts"
import { useOpenTappedNotice } from "../../hooks/useOpenTappedNotice"
import { Button } from "../ui/Button"
import { NoticeBanners } from "./NoticeBanners"
import { NoticeDock } from "./NoticeDock"

/** Notices dock below the screen, within reach of a thumb. There they cover no control, and push none down. */
export function WithNotices({ children }: { children: ReactNode }): ReactElement {
	const { alarm, notices } = useStores()
	const { sounds } = useServices().device
	const focused = useIsFocused()
	const isAlertTab = useRoute().name === "Alert"
	const insets = useSafeAreaInsets()
	const hasOwnSilence = useAlert() !== null && isAlertTab
	const sounding = useStore(alarm, (state) => state.sounding === "alert") && !hasOwnSilence
	const blocked = useStore(sounds.blocked)
	const hasBanners = useStore(notices, (state) => state.banners.length > 0)
	const docked = focused && (sounding || blocked || hasBanners)
	const screenInsets = useMemo(() => (docked ? { ...insets, bottom: 0 } : insets), [docked, insets])
	useOpenTappedNotice(focused)
	useDismissListedAlerts(focused && isAlertTab)

	return (
		<View style={styles.fill}>
			<SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
			{docked && (
				<NoticeDock>
					{blocked && (
						<Button
							compact
							label="Tap to turn sound on"
							icon="volume-high"
							tone={theme.tones.amberSoft}
							onPress={sounds.unblock}
							style={styles.prompt}
						/>
					)}
					{sounding && (
						<Button compact label="Silence" icon="volume-mute" tone={theme.tones.brandSoft} onPress={alarm.silence} />
					)}
					{hasBanners && <NoticeBanners />}
				</NoticeDock>
			)}
		</View>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 }, prompt: { flexGrow: 1 } })
