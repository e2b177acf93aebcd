import type { Alert } from "@musterbell/core/model/alert"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { useTextScale } from "../../contexts/TextScale"
import { theme } from "../../helpers/theme"
import { useCramped } from "../../hooks/useCramped"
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

	return (
		<>
			<NurseRequests />
			<CurrentRoomCard />
			<ReplyChips alert={alert} />
			{cramped && <PendingItems />}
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
