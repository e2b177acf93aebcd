import type { ReactElement } from "react"
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import { useServices } from "../../contexts/ServicesContext"
import { useStores } from "../../contexts/StoresContext"
import { theme } from "../../helpers/theme"
import { useWide } from "../../hooks/useWide"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { Pinned } from "../ui/Text"
import { NoticeBanners } from "./NoticeBanners"

type Docked = { blocked: boolean; sounding: boolean; hasBanners: boolean }

/** What the dock has to show, if anything. */
export function useDocked(hasOwnSilence = false): Docked | null {
	const { alarm, notices } = useStores()
	const blocked = useStore(useServices().device.sounds.blocked)
	const sounding = useStore(alarm, (state) => state.sounding === "alert") && !hasOwnSilence
	const hasBanners = useStore(notices, (state) => state.banners.length > 0)
	return blocked || sounding || hasBanners ? { blocked, sounding, hasBanners } : null
}

type Props = Docked & {
	/** Everything shares one row, and words are cut short. */
	brief: boolean
	style: ViewStyle
}

export function NoticeDock({ blocked, sounding, hasBanners, brief, style }: Props): ReactElement {
	const { alarm } = useStores()
	const { sounds } = useServices().device
	const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets()
	const wide = useWide()
	const silence = { label: "Silence", icon: "volume-mute", onPress: alarm.silence } as const
	const iconOnly = brief && (blocked || hasBanners)

	return (
		<View role="region" aria-label="Notices" style={[styles.dock, { paddingLeft, paddingRight }, style]}>
			<ScrollView
				alwaysBounceVertical={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.content, (wide || brief) && styles.row, brief && styles.brief]}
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
					{sounding && iconOnly && <IconButton outlined {...silence} />}
					{sounding && !iconOnly && <Button compact tint={theme.tints.brandSoft} {...silence} />}
					{hasBanners && <NoticeBanners brief={brief} />}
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
	brief: { gap: theme.spacing.xxs, padding: 2 },
	prompt: { flexGrow: 1 },
})
