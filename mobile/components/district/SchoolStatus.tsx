import type { DistrictSchool } from "@musterbell/core/contract/district"
import type { Readiness } from "@musterbell/core/model/readiness"
import { alertNames } from "@musterbell/core/rules/announcement"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { alertLook } from "../../helpers/alertLook"
import { readinessLook } from "../../helpers/gaps"
import { theme } from "../../helpers/theme"
import { recentTime, shortDate } from "../../helpers/time"
import { DrillPill } from "../alerts/DrillPill"
import { Pill } from "../ui/Pill"
import { Text } from "../ui/Text"
import { AlertProgress } from "./AlertProgress"

type Props = { school: DistrictSchool; readiness?: Readiness }

export function SchoolStatus({ school, readiness }: Props): ReactElement {
	const { alert, timeZone } = school
	if (!alert) return <IdleStatus school={school} readiness={readiness} />
	const look = alertLook[alert.type]

	return (
		<>
			<View style={styles.line}>
				<Pill label={alertNames[alert.type]} icon={look.icon} tint={look} />
				{alert.isDrill && <DrillPill />}
				<Text variant="small" muted>
					since {recentTime(alert.startedAt, timeZone)}
				</Text>
			</View>
			<AlertProgress progress={school} />
		</>
	)
}

function IdleStatus({ school, readiness }: Props): ReactElement {
	const { subscriptionActive, lastDrillAt, timeZone } = school
	const ready = readiness && readinessLook(readiness)
	if (!subscriptionActive) {
		return (
			<View style={styles.line}>
				<Pill label="Subscription lapsed" icon="warning" tint={theme.tints.amberSoft} />
				<Text variant="small" muted>
					It cannot send or get alerts
				</Text>
			</View>
		)
	}
	return (
		<View style={styles.line}>
			<Pill label="No alert" icon="shield-checkmark" tint={theme.tints.greenSoft} />
			{ready && <Pill label={ready.label} icon={ready.icon} tint={ready} />}
			<Text variant="small" muted>
				{lastDrillAt ? `Last drill ${shortDate(lastDrillAt, timeZone)}` : "No drill yet"}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
})
