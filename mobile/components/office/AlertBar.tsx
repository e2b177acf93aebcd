import { dotted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import { announce } from "@musterbell/core/rules/announcement"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useTextScale } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { recentTime } from "../../helpers/time"
import { useSchool } from "../../hooks/useSchool"
import { useTimeZone } from "../../hooks/useTimeZone"
import { DrillPill } from "../alerts/DrillPill"
import { DialButton } from "../live/DialButton"
import { Elapsed } from "../live/Elapsed"
import { LivePill } from "../live/LivePill"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { IconDisc } from "../ui/IconDisc"
import { ScreenTitle } from "../ui/ScreenTitle"
import { Text } from "../ui/Text"

type Props = {
	alert: Alert
	onBack?: () => void
	/** Left out for someone who may only watch. */
	onEnd?: () => void
}

/** With less than this for the words and the timer, the buttons take a line of their own. */
const leastWidth = 560

/** The desk's header while an alert is in force. */
export const AlertBar = memo(function AlertBar({ alert, onBack, onEnd }: Props): ReactElement {
	const navigation = useNavigation()
	const insets = useSafeAreaInsets()
	const textScale = useTextScale()
	const schoolName = useSchool()?.name
	const startedAt = recentTime(alert.startedAt, useTimeZone())
	const { fill, ink, icon } = alertLook[alert.type]
	const { name, place, details } = announce(alert)
	const outlined = { fill, ink, border: ink }

	function handleSend(realEmergency: boolean): void {
		navigation.navigate("SendAlert", { schoolId: alert.schoolId, seenAlertId: alert.id, realEmergency })
	}

	return (
		<View style={[styles.bar, { backgroundColor: fill, paddingTop: insets.top + theme.spacing.sm }]}>
			<View style={[styles.what, { flexBasis: leastWidth * textScale }]}>
				{onBack && <IconButton icon="chevron-back" label="Back" color={ink} onPress={onBack} />}
				<IconDisc icon={icon} tint={{ fill: ink, ink: fill }} size={48} />
				<View style={styles.words}>
					<ScreenTitle variant="title" color={ink} numberOfLines={1}>
						{dotted(name, schoolName)}
					</ScreenTitle>
					<Text color={ink}>{dotted(alert.originRoomName ? `From ${place}` : place, alert.senderName, startedAt)}</Text>
					{details.length > 0 && (
						<Text bold color={ink}>
							{dotted(...details)}
						</Text>
					)}
				</View>
				{alert.isDrill && <DrillPill />}
				<LivePill />
				<Text variant="display" color={ink} style={styles.timer}>
					<Elapsed since={alert.startedAt} />
				</Text>
			</View>
			<View style={styles.controls}>
				{!alert.isDrill && (
					<>
						<Text variant="caption" color={ink} style={styles.note}>
							{"Musterbell does not call\nemergency services."}
						</Text>
						<DialButton compact to="emergency" tint={outlined} />
					</>
				)}
				{onEnd && alert.isDrill && (
					<Button compact label="Real emergency" icon="warning" tint={outlined} onPress={() => handleSend(true)} />
				)}
				{onEnd && <Button compact label="Change alert" tint={outlined} onPress={() => handleSend(false)} />}
				{onEnd && <Button compact label="End alert" variant="secondary" onPress={onEnd} />}
			</View>
		</View>
	)
})

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.lg,
		paddingBottom: theme.spacing.sm,
	},
	what: {
		flexGrow: 1,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
	},
	words: { flex: 1 },
	controls: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: theme.spacing.sm },
	note: { textAlign: "right" },
	timer: { paddingHorizontal: theme.spacing.xxs },
})
