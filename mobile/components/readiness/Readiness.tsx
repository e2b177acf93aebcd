import type { Readiness as SchoolReadiness } from "@musterbell/core/model/readiness"
import { useFocusEffect, useIsFocused } from "@react-navigation/native"
import { type ReactElement, useCallback } from "react"
import { StyleSheet, View } from "react-native"
import useSWR from "swr"
import { readinessLook } from "../../helpers/gaps"
import { theme } from "../../helpers/theme"
import { useUser } from "../../hooks/useUser"
import { Card } from "../ui/Card"
import { ErrorState } from "../ui/ErrorState"
import { LoadingState } from "../ui/LoadingState"
import { Message } from "../ui/Message"
import { Pill } from "../ui/Pill"
import { ProgressBar } from "../ui/ProgressBar"
import { Text } from "../ui/Text"
import { GapRow } from "./GapRow"

/** An office leaves this open all day, and no event tells of a sign-in. */
const REFRESH_MS = 30_000

export function Readiness({ schoolId }: { schoolId: string }): ReactElement {
	const { hasPushRelay } = useUser()
	const refreshInterval = useIsFocused() ? REFRESH_MS : 0
	const { data, error, mutate } = useSWR<SchoolReadiness>(`/schools/${schoolId}/readiness`, { refreshInterval })
	const refresh = useCallback(() => void mutate(), [mutate])
	useFocusEffect(refresh)

	if (!data) {
		return <Card title="Readiness">{error ? <ErrorState onRetry={refresh} /> : <LoadingState />}</Card>
	}

	const { staffCount, wouldHearCount, lines } = data
	const look = readinessLook(data)
	return (
		<Card title="Readiness" rows>
			<View style={styles.summary}>
				<View style={styles.figures}>
					<Text muted>
						<Text variant="display">{wouldHearCount}</Text> of {staffCount}
					</Text>
					<Pill label={look.label} icon={look.icon} tint={look} />
				</View>
				<ProgressBar value={wouldHearCount} total={staffCount} />
				<Text variant="small" muted>
					Staff set up to hear an alert, if it happened now.
					{!hasPushRelay && " The app sounds only while it is open; everyone else is e-mailed."}
				</Text>
				{!!error && <Message kind="warning" text="This could not be updated, so it may be out of date." />}
			</View>
			{lines.map((line) => (
				<GapRow key={line.gap} line={line} />
			))}
		</Card>
	)
}

const styles = StyleSheet.create({
	summary: { gap: theme.spacing.xs, paddingBottom: theme.spacing.sm },
	figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
})
