import type { Alert } from "@musterbell/core/model/alert"
import { can } from "@musterbell/core/rules/permissions"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { AlertFacts } from "../../components/alerts/AlertFacts"
import { AlertHeader } from "../../components/alerts/AlertHeader"
import { EndAlertButton } from "../../components/alerts/EndAlertButton"
import { Escalation } from "../../components/alerts/Escalation"
import { PurposeButton } from "../../components/alerts/PurposeButton"
import { OfflineStrip } from "../../components/live/OfflineStrip"
import { PendingItems } from "../../components/replies/PendingItems"
import { ReplyPanel } from "../../components/replies/ReplyPanel"
import { Button } from "../../components/ui/Button"
import { Screen, screenStyles } from "../../components/ui/Screen"
import { Pinned } from "../../components/ui/Text"
import { useTextScale } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useMarkOpened } from "../../hooks/useMarkOpened"
import { useUser } from "../../hooks/useUser"
import { openTab } from "../../navigation/navigationRef"

export function ActiveAlert({ alert }: { alert: Alert }): ReactElement {
	const user = useUser()
	useMarkOpened(alert.id)

	const height = useWindowDimensions().height / useTextScale()
	const escalation = <Escalation alert={alert} />
	// Real emergency is always in sight. The emergency number is too, where that hides no reply.
	const pinned = alert.isDrill || height >= 800

	// The strips are at the foot, so that a link that comes and goes moves no reply from under a finger.
	return (
		<Screen header={<AlertHeader alert={alert} />} footer={pinned && escalation} scroll={false}>
			<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
				<View style={[styles.banner, { backgroundColor: alertLook[alert.type].fill }]}>
					<View style={[screenStyles.content, styles.facts]}>
						<AlertFacts alert={alert} />
					</View>
				</View>
				<View style={screenStyles.content}>
					{alert.type === "codeYellow" && alert.senderId === user.id && <PurposeButton alert={alert} />}
					{can(user.role, "monitor") && (
						<Button label="See who needs help" icon="people" onPress={() => openTab("Overview")} />
					)}
					<ReplyPanel alert={alert} />
					{can(user.role, "endAlert") && <EndAlertButton alert={alert} />}
					{!pinned && escalation}
				</View>
			</ScrollView>
			<Pinned>
				<OfflineStrip note="This alert may have changed." />
				<PendingItems strip />
			</Pinned>
		</Screen>
	)
}

const styles = StyleSheet.create({
	banner: { borderBottomLeftRadius: theme.radius.xl, borderBottomRightRadius: theme.radius.xl },
	facts: { paddingTop: theme.spacing.xxs },
})
