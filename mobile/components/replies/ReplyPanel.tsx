import type { Alert } from "@musterbell/core/model/alert"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useNarrow, useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useCramped } from "../../hooks/useCramped"
import { useCurrentRoom } from "../../hooks/useCurrentRoom"
import { useDirectory } from "../../hooks/useDirectory"
import { useOpenAttendance } from "../../hooks/useOpenAttendance"
import { ChangeAlertButton } from "../alerts/ChangeAlertButton"
import { UnsentAttendance } from "../attendance/UnsentAttendance"
import { NurseRequests } from "../help/NurseRequests"
import { OwnRequests } from "../help/OwnRequests"
import { MissingStudents } from "../missing/MissingStudents"
import { CurrentRoomCard } from "../rooms/CurrentRoomCard"
import { Button } from "../ui/Button"
import { PendingItems } from "./PendingItems"
import { ReplyChips } from "./ReplyChips"

/** For a teacher, whatever comes and goes is below the chips, so that none moves from under a finger. */
export function ReplyPanel({ alert }: { alert: Alert }): ReactElement {
	const openAttendance = useOpenAttendance(alert)
	const cramped = useCramped()
	const half = { flexGrow: 1, flexBasis: 160 * useTextScale() }
	const room = useCurrentRoom()
	const mustChooseRoom = !!useDirectory() && !room
	// A small phone shows either the room or all five replies. The key keeps the card's picker open when it moves.
	const repliesFirst = useNarrow() && !mustChooseRoom
	const roomCard = <CurrentRoomCard key="room" />

	return (
		<>
			<NurseRequests />
			{!repliesFirst && roomCard}
			<ReplyChips alert={alert} />
			{cramped && <PendingItems />}
			{repliesFirst && roomCard}
			<OwnRequests />
			<UnsentAttendance alert={alert} />
			<View style={styles.pair}>
				<Button label="Attendance" icon="clipboard-outline" variant="secondary" onPress={openAttendance} style={half} />
				<View style={half}>
					<ChangeAlertButton alert={alert} />
				</View>
			</View>
			<MissingStudents />
		</>
	)
}

const styles = StyleSheet.create({
	pair: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.xs },
})
