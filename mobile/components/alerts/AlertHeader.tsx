import type { Alert } from "@musterbell/core/model/alert"
import { alertNames } from "@musterbell/core/rules/announcement"
import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { SilenceButton } from "../notices/SilenceButton"
import { IconDisc } from "../ui/IconDisc"
import { screenStyles } from "../ui/Screen"
import { Text } from "../ui/Text"
import { DrillPill } from "./DrillPill"

/** The top of the banner. It stays while the rest scrolls, so Silence is always one tap away. */
export function AlertHeader({ alert }: { alert: Alert }): ReactElement {
	const insets = useSafeAreaInsets()
	const focused = useIsFocused()
	const { fill, ink, icon } = alertLook[alert.type]

	return (
		<View style={{ paddingTop: insets.top, backgroundColor: fill }}>
			{focused && ink === theme.colors.white && <StatusBar style="light" />}
			<View style={[screenStyles.content, styles.row]}>
				<View style={styles.name}>
					<IconDisc icon={icon} tone={{ fill: ink, ink: fill }} size={48} />
					<View style={styles.words}>
						<Text variant="display" role="heading" aria-level={1} color={ink} maxFontSizeMultiplier={1.5}>
							{alertNames[alert.type]}
						</Text>
						{alert.isDrill && <DrillPill />}
					</View>
				</View>
				<SilenceButton />
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.xs, paddingBottom: theme.spacing.xs },
	name: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 10 },
	words: { alignItems: "flex-start" },
})
