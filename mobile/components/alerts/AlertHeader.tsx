import type { Alert } from "@musterbell/core/model/alert"
import { alertNames } from "@musterbell/core/rules/announcement"
import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useNarrow } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { inverse, theme } from "../../helpers/theme"
import { SilenceButton } from "../notices/SilenceButton"
import { IconDisc } from "../ui/IconDisc"
import { screenStyles } from "../ui/Screen"
import { ScreenTitle } from "../ui/ScreenTitle"
import { Pinned } from "../ui/Text"
import { DrillPill } from "./DrillPill"

/** The top of the banner. It stays while the rest scrolls, so Silence is always one tap away. */
export function AlertHeader({ alert }: { alert: Alert }): ReactElement {
	const insets = useSafeAreaInsets()
	const narrow = useNarrow()
	const focused = useIsFocused()
	const { fill, ink, icon } = alertLook[alert.type]

	return (
		<View style={{ paddingTop: insets.top, backgroundColor: fill }}>
			{focused && ink === theme.colors.white && <StatusBar style="light" />}
			<View style={[screenStyles.content, styles.row]}>
				<IconDisc icon={icon} tint={inverse({ fill, ink })} size={narrow ? 36 : 48} />
				<View style={styles.words}>
					<Pinned>
						<ScreenTitle variant={narrow ? "title" : "display"} color={ink}>
							{alertNames[alert.type]}
						</ScreenTitle>
						{alert.isDrill && <DrillPill />}
					</Pinned>
				</View>
				<SilenceButton />
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	// It wraps only under very large text: the alert's name is never cut short.
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: theme.spacing.xs,
		paddingBottom: theme.spacing.xxs,
	},
	// As tall as Silence, so that the replies do not move under a finger when it goes.
	words: { flexGrow: 1, flexShrink: 1, minHeight: theme.target, alignItems: "flex-start", justifyContent: "center" },
})
