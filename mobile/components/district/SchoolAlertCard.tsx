import type { Alert } from "@musterbell/core/model/alert"
import { alertNames } from "@musterbell/core/rules/announcement"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { SchoolContext } from "../../contexts/SchoolContext"
import { useStores } from "../../contexts/StoresContext"
import { useNarrow } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { withNews } from "../../helpers/districtRows"
import { inverse, theme } from "../../helpers/theme"
import { AlertFacts } from "../alerts/AlertFacts"
import { ChangeAlertButton } from "../alerts/ChangeAlertButton"
import { DrillPill } from "../alerts/DrillPill"
import { Escalation } from "../alerts/Escalation"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { IconDisc } from "../ui/IconDisc"
import { Text } from "../ui/Text"
import { AlertProgress } from "./AlertProgress"

export function SchoolAlertCard({ alert }: { alert: Alert }): ReactElement {
	const { navigate } = useNavigation()
	const narrow = useNarrow()
	const { schoolId } = alert
	const { fill, ink, icon } = alertLook[alert.type]
	const { district, live } = useStores()
	const listed = useStore(district, ({ schools }) => schools?.find(({ id }) => id === schoolId))
	const news = useStore(live, ({ schools }) => schools[schoolId])

	return (
		<SchoolContext value={schoolId}>
			<Card style={styles.card}>
				<View style={[styles.part, { backgroundColor: fill }]}>
					<View style={narrow ? styles.column : styles.row}>
						{!narrow && <IconDisc icon={icon} tint={inverse({ fill, ink })} size={48} />}
						<Text variant="title" role="heading" aria-level={2} color={ink} style={!narrow && styles.name}>
							{alertNames[alert.type]} at {alert.schoolName}
						</Text>
						{alert.isDrill && <DrillPill />}
					</View>
					<AlertFacts alert={alert} />
				</View>
				<View role="group" aria-label={alert.schoolName} style={styles.part}>
					{listed && <AlertProgress progress={withNews(listed, news)} />}
					<Button label="Map and overview" icon="map" onPress={() => navigate("School", { schoolId })} />
					<ChangeAlertButton alert={alert} />
					<Escalation alert={alert} />
				</View>
			</Card>
		</SchoolContext>
	)
}

const styles = StyleSheet.create({
	card: { gap: 0, paddingHorizontal: 0, paddingVertical: 0, overflow: "hidden" },
	part: { gap: theme.spacing.xs, padding: theme.spacing.md },
	row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
	column: { alignItems: "flex-start", gap: theme.spacing.xxs },
	name: { flex: 1 },
})
