import type { Alert } from "@musterbell/core/model/alert"
import { can } from "@musterbell/core/rules/permissions"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { AlertFacts } from "../../components/alerts/AlertFacts"
import { AlertHeader } from "../../components/alerts/AlertHeader"
import { EmergencyCall } from "../../components/alerts/EmergencyCall"
import { EndAlertButton } from "../../components/alerts/EndAlertButton"
import { PurposeButton } from "../../components/alerts/PurposeButton"
import { OfflineStrip } from "../../components/live/OfflineStrip"
import { ReplyPanel } from "../../components/replies/ReplyPanel"
import { Button } from "../../components/ui/Button"
import { Screen, screenStyles } from "../../components/ui/Screen"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { useMarkOpened } from "../../hooks/useMarkOpened"
import { useUser } from "../../hooks/useUser"
import { openTab } from "../../navigation/navigationRef"

export function ActiveAlert({ alert }: { alert: Alert }): ReactElement {
	const navigation = useNavigation()
	const user = useUser()
	useMarkOpened(alert.id)

	function handleChange(realEmergency?: true): void {
		navigation.navigate("SendAlert", { schoolId: alert.schoolId, seenAlertId: alert.id, realEmergency })
	}

	const changeAlert = <Button label="Change alert" icon="swap-horizontal" variant="secondary" onPress={() => handleChange()} />

	return (
		<Screen header={<AlertHeader alert={alert} />} strips={<OfflineStrip note="This alert may have changed. Replies will wait as pending." />} scroll={false}>
			<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
				<View style={[styles.banner, { backgroundColor: alertLook[alert.type].fill }]}>
					<View style={[screenStyles.content, styles.facts]}>
						<AlertFacts alert={alert} />
					</View>
				</View>
				<View style={screenStyles.content}>
					{alert.type === "codeYellow" && alert.senderId === user.id && <PurposeButton alert={alert} />}
					{can(user.role, "monitor") && <Button label="See who needs help" icon="people" onPress={() => openTab("Overview")} />}
					<ReplyPanel alert={alert} changeAlert={changeAlert} />
					{can(user.role, "endAlert") && <EndAlertButton alert={alert} />}
					<View style={styles.foot}>
						{alert.isDrill ? <Button label="Real emergency" icon="warning" variant="danger" onPress={() => handleChange(true)} /> : <EmergencyCall />}
					</View>
				</View>
			</ScrollView>
		</Screen>
	)
}

const styles = StyleSheet.create({
	grow: { flexGrow: 1 },
	banner: { borderBottomLeftRadius: theme.radius.xl, borderBottomRightRadius: theme.radius.xl },
	facts: { paddingTop: theme.spacing.xxs },
	foot: { flexGrow: 1, justifyContent: "flex-end" },
})
