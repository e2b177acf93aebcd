import type { Alert } from "@musterbell/core/model/alert"
import { announce } from "@musterbell/core/rules/announcement"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useNarrow } from "../../contexts/TextScale"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { recentTime } from "../../helpers/time"
import { useTimeZone } from "../../hooks/useTimeZone"
import { Elapsed } from "../live/Elapsed"
import { Icon, type IconName } from "../ui/Icon"
import { Text } from "../ui/Text"

const MOST_PLACES = 3

/** Where the same alert was sent from again: the latest few, since fifty people may send it. */
function otherPlaces({ joins, originRoomName }: Alert): string {
	const places = [...new Set(joins.map((join) => join.roomName ?? join.userName))].filter(
		(place) => place !== originRoomName,
	)
	const more = places.length - MOST_PLACES
	return places.slice(-MOST_PLACES).join(", ") + (more > 0 ? ` and ${more} more` : "")
}

/** What to do, and where, from whom and when. It sits on the alert's own colour. */
export function AlertFacts({ alert }: { alert: Alert }): ReactElement {
	const timeZone = useTimeZone()
	const narrow = useNarrow()
	const { ink } = alertLook[alert.type]
	const { headline, instruction, details, place } = announce(alert)
	const alsoFrom = otherPlaces(alert)

	const fact = (icon: IconName, words: ReactNode): ReactElement => (
		<View style={styles.fact}>
			<Icon name={icon} size={16} color={ink} />
			<Text color={ink} style={styles.words}>
				{words}
			</Text>
		</View>
	)

	// The timer stays outside the alert role, or a screen reader would start again every second.
	return (
		<View style={styles.lines}>
			<View role="alert" aria-label={headline} style={styles.lines}>
				{[instruction, ...details].map((line) => (
					<Text key={line} variant={narrow ? "body" : "heading"} bold color={ink}>
						{line}
					</Text>
				))}
				{fact("location", `${place} · ${alert.senderName}`)}
			</View>
			{!!alsoFrom && fact("add-circle", `Also from ${alsoFrom}`)}
			{fact(
				"time",
				<>
					{recentTime(alert.startedAt, timeZone)} · <Elapsed since={alert.startedAt} />
				</>,
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	lines: { gap: theme.spacing.xxs },
	fact: { flexDirection: "row", alignItems: "center", gap: 6 },
	words: { flexShrink: 1 },
})
