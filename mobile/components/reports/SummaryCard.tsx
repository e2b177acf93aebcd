import { dotted } from "@musterbell/core/lib/words"
import type { Incident } from "@musterbell/core/model/incident"
import { timeBetween } from "@musterbell/core/reports/duration"
import { fullDate, incidentName, outcomeWords } from "@musterbell/core/reports/reportWords"
import { timeOfDay } from "@musterbell/core/rules/schoolTime"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useLargeText } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { Card } from "../ui/Card"
import { IconDisc } from "../ui/IconDisc"
import { Text } from "../ui/Text"
import { Figures } from "./Figures"

export function SummaryCard({ incident }: { incident: Incident }): ReactElement {
	const { type, startedAt, endedAt, timeZone, senderName, originRoomName } = incident
	const largeText = useLargeText()

	return (
		<Card>
			<View style={styles.head}>
				{!largeText && <IconDisc icon={alertLook[type].icon} tint={alertLook[type]} size={52} />}
				<View style={styles.words}>
					<Text variant="title" role="heading" aria-level={2}>
						{incidentName(incident)}
					</Text>
					<Text variant="small" muted>
						{fullDate(startedAt, timeZone)}
					</Text>
					<Text variant="small" muted>
						{dotted(`Sent by ${senderName}`, originRoomName)}
					</Text>
				</View>
			</View>
			<Figures
				figures={[
					{ label: "Started", value: timeOfDay(startedAt, timeZone) },
					{ label: "Lasted", value: timeBetween(startedAt, endedAt) },
					{ label: "Outcome", value: outcomeWords(incident) },
				]}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({
	head: { flexDirection: "row", alignItems: "center", gap: theme.spacing.sm },
	words: { flex: 1 },
})
