import { useIsFocused, useRoute } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { useAlert } from "../../hooks/useAlert"
import { useOpenTappedNotice } from "../../hooks/useOpenTappedNotice"
import { Button } from "../ui/Button"
import { NoticeBanners } from "./NoticeBanners"
import { NoticeDock } from "./NoticeDock"

/** Notices dock below the screen, within reach of a thumb. There they cover no control, and push none down. */
export function WithNotices({ children }: { children: ReactNode }): ReactElement {
	const { alarm, notices } = useStores()
	const { sounds } = useServices().device
	const focused = useIsFocused()
	const route = useRoute()
	const insets = useSafeAreaInsets()
	const hasOwnSilence = useAlert() !== null && route.name === "Alert"
	const sounding = useStore(alarm, (state) => state.sounding === "alert") && !hasOwnSilence
	const blocked = useStore(sounds.blocked)
	const hasBanners = useStore(notices, (state) => state.banners.length > 0)
	const docked = focused && (sounding || blocked || hasBanners)
	const screenInsets = useMemo(() => (docked ? { ...insets, bottom: 0 } : insets), [docked, insets])
	useOpenTappedNotice(focused)

	return (
		<View style={styles.fill}>
			<SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
			{docked && (
				<NoticeDock>
					{hasBanners && <NoticeBanners />}
					{blocked && (
						<Button
							compact
							label="Tap to turn sound on"
							icon="volume-high"
							tone={theme.tones.amberSoft}
							onPress={sounds.unblock}
						/>
					)}
					{sounding && <Button label="Silence" icon="volume-mute" variant="dark" onPress={alarm.silence} />}
				</NoticeDock>
			)}
		</View>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
