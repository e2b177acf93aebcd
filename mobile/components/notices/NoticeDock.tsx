import type { ReactElement } from "react"
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { useSqueezed } from "../../hooks/useSpace"
import { useWide } from "../../hooks/useWide"
import { Button } from "../ui/Button"
import { Pinned } from "../ui/Text"
import { NoticeBanners } from "./NoticeBanners"
import { SilenceButton } from "./SilenceButton"

type Docked = { blocked: boolean; sounding: boolean; hasBanners: boolean }

/** What the dock has to show, if anything. */
export function useDocked(hasOwnSilence = false): Docked | null {
	const { alarm, notices } = useStores()
	const blocked = useStore(useServices().device.sounds.blocked)
	const sounding = useStore(alarm, (state) => state.sounding === "alert") && !hasOwnSilence
	const hasBanners = useStore(notices, (state) => state.banners.length > 0)
	return blocked || sounding || hasBanners ? { blocked, sounding, hasBanners } : null
}

export function NoticeDock({ blocked, sounding, hasBanners, style }: Docked & { style: ViewStyle }): ReactElement {
	const { alarm } = useStores()
	const { sounds } = useServices().device
	const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets()
	const wide = useWide()
	const squeezed = useSqueezed()

	return (
		<View role="region" aria-label="Notices" style={[styles.dock, { paddingLeft, paddingRight }, style]}>
			<ScrollView
				alwaysBounceVertical={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.content, (wide || squeezed) && styles.row, squeezed && styles.squeezed]}
			>
				<Pinned>
					{blocked && (
						<Button
							compact
							label="Tap to turn sound on"
							icon="volume-high"
							tint={theme.tints.amberSoft}
							onPress={sounds.unblock}
							style={styles.prompt}
						/>
					)}
					{sounding && squeezed && <SilenceButton />}
					{sounding && !squeezed && (
						<Button compact label="Silence" icon="volume-mute" tint={theme.tints.brandSoft} onPress={alarm.silence} />
					)}
					{hasBanners && <NoticeBanners />}
				</Pinned>
			</ScrollView>
		</View>
	)
}

const styles = StyleSheet.create({
	// However large the text, most of the screen stays the screen's.
	dock: {
		maxHeight: "40%",
		borderTopWidth: 1,
		borderTopColor: theme.colors.border,
		backgroundColor: theme.colors.surface,
	},
	content: { gap: theme.spacing.xs, padding: theme.spacing.xs },
	row: { flexDirection: "row", justifyContent: "center" },
	squeezed: { gap: theme.spacing.xxs, padding: 2 },
	prompt: { flexGrow: 1 },
})
