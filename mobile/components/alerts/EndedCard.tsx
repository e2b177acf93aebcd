import { dotted } from "@musterbell/core/lib/words"
import type { Alert } from "@musterbell/core/model/alert"
import { announce } from "@musterbell/core/rules/announcement"
import { can } from "@musterbell/core/rules/permissions"
import { timeOfDay } from "@musterbell/core/rules/schoolTime"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useTimeZone } from "../../hooks/useTimeZone"
import { useUser } from "../../hooks/useUser"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Text } from "../ui/Text"

const { fill, ink } = theme.tints.brand

export function EndedCard({ alert }: { alert: Alert }): ReactElement {
	const { navigate } = useNavigation()
	const { role } = useUser()
	const timeZone = useTimeZone()
	const { headline, instruction, details } = announce(alert)

	return (
		<Card style={styles.card}>
			<View role="status" aria-live="polite" style={styles.words}>
				<Text variant="title" color={ink} role="heading" aria-level={2}>
					{headline}
				</Text>
				<Text bold color={ink}>
					{instruction}
				</Text>
				<Text variant="small" color={ink}>
					{dotted(alert.endedAt && `Ended at ${timeOfDay(alert.endedAt, timeZone)}`, ...details)}
				</Text>
			</View>
			{can(role, "monitor") && (
				<Button
					compact
					label="See the report"
					icon="document-text-outline"
					variant="secondary"
					onPress={() => navigate("Report", { incidentId: alert.incidentId })}
				/>
			)}
		</Card>
	)
}

const styles = StyleSheet.create({ card: { backgroundColor: fill }, words: { gap: theme.spacing.xxs } })
