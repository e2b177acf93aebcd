import type { Drill } from "@musterbell/core/model/drill"
import { alertName } from "@musterbell/core/rules/alertName"
import { isUpcoming } from "@musterbell/core/rules/drillReminder"
import { dayAndTime } from "@musterbell/core/rules/schoolTime"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { alertLook } from "../../helpers/alertLook"
import { howSoon, leadTime } from "../../helpers/drillWords"
import { theme } from "../../helpers/theme"
import { useTimeZone } from "../../hooks/useTimeZone"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { DeleteDrillSheet } from "./DeleteDrillSheet"

type Props = {
	drill: Drill
	now: number
	/** Left out for someone who may only read. */
	onEdit?: (drill: Drill) => void
}

export function DrillCard({ drill, now, onEdit }: Props): ReactElement {
	const navigation = useNavigation()
	const timeZone = useTimeZone()
	const [deleting, setDeleting] = useState(false)
	const { id, type, schoolId } = drill
	const name = alertName({ type, isDrill: true })
	const when = dayAndTime(drill.scheduledAt, timeZone)
	const isDue = !isUpcoming(drill, now)

	return (
		<Card rows style={styles.card}>
			<ListRow
				icon={alertLook[type].icon}
				tint={alertLook[type]}
				title={name}
				subtitle={when}
				right={
					onEdit && (
						<IconButton
							icon="trash-outline"
							label={`Delete ${name}, ${when}`}
							color={theme.colors.muted}
							onPress={() => setDeleting(true)}
						/>
					)
				}
			/>
			<View style={styles.row}>
				<Pill
					icon="time"
					label={howSoon(drill, now, timeZone)}
					tint={isDue ? theme.tints.amberSoft : theme.tints.brandSoft}
				/>
				<Pill icon="notifications" label={`Reminder ${leadTime(drill.reminderMinutes)} before`} />
			</View>
			{onEdit && (
				<View style={[styles.row, styles.actions]}>
					<Button
						compact
						icon="play"
						label="Start now"
						accessibilityLabel={`Start now: ${name}, ${when}`}
						variant={isDue ? "primary" : "secondary"}
						onPress={() => navigation.navigate("SendAlert", { schoolId, drill: { id, type } })}
						style={styles.action}
					/>
					<Button
						compact
						icon="pencil"
						label="Edit"
						accessibilityLabel={`Edit ${name}, ${when}`}
						variant="secondary"
						onPress={() => onEdit(drill)}
						style={styles.action}
					/>
				</View>
			)}
			{deleting && (
				<DeleteDrillSheet drill={drill} description={`${name} on ${when}`} onClose={() => setDeleting(false)} />
			)}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.md },
	row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
	actions: { marginTop: theme.spacing.sm },
	action: { flexGrow: 1, minWidth: "45%" },
})
