import type { AlertType } from "@musterbell/core/model/alert"
import { detailsOf } from "@musterbell/core/rules/alertDetails"
import { can } from "@musterbell/core/rules/permissions"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"
import { AlertStrip } from "../../components/live/AlertStrip"
import { LivePill } from "../../components/live/LivePill"
import { AlertTile } from "../../components/send/AlertTile"
import { ChangeNote } from "../../components/send/ChangeNote"
import { QuestionSheet } from "../../components/send/QuestionSheet"
import { SendProgress } from "../../components/send/SendProgress"
import { Screen } from "../../components/ui/Screen"
import { SwitchRow } from "../../components/ui/SwitchRow"
import { Text } from "../../components/ui/Text"
import { SchoolContext } from "../../contexts/SchoolContext"
import { useStores } from "../../contexts/StoresContext"
import { firstDraft } from "../../helpers/sendDraft"
import { theme } from "../../helpers/theme"
import { useAlert } from "../../hooks/useAlert"
import { useCurrentRoom } from "../../hooks/useCurrentRoom"
import { useDirectory } from "../../hooks/useDirectory"
import { useSchool } from "../../hooks/useSchool"
import { useSendExit } from "../../hooks/useSendExit"
import { useUser } from "../../hooks/useUser"
import { isOnItsWay } from "../../stores/sending"
import type { ScreenProps } from "../../types/navigation"

const gridOrder: AlertType[] = ["lockdown", "hold", "secure", "shelter", "evacuate", "codeBlue", "codeYellow"]

export function SendAlertScreen(props: ScreenProps<"SendAlert">): ReactElement {
	return (
		<SchoolContext value={props.route.params.schoolId}>
			<SendAlert {...props} />
		</SchoolContext>
	)
}

function SendAlert({ route, navigation }: ScreenProps<"SendAlert">): ReactElement {
	const { schoolId, seenAlertId = null, realEmergency, drill } = route.params
	const { sending } = useStores()
	const { attempt, kept } = useStore(sending)
	const user = useUser()
	const school = useSchool()
	const directory = useDirectory()
	const room = useCurrentRoom()
	const inForce = useAlert()
	const [seen] = useState(inForce?.id === seenAlertId ? inForce : null)
	const [draft, setDraft] = useState((!seenAlertId && kept?.draft) || firstDraft(seen, route.params))
	useSendExit(draft)

	const isDrill = draft.isDrill || (!!seen?.isDrill && !realEmergency)
	const choosesDrill = can(user.role, "startDrill") && !seenAlertId && !drill
	const { asking } = draft

	function handleSend(type: AlertType): void {
		const circumstances = {
			originRoomId: room?.id,
			isDrill: draft.isDrill,
			drillId: drill?.id,
			seenAlertId,
			realEmergency,
		}
		void sending.send(schoolId, { type, ...detailsOf({ ...draft, type }), ...circumstances })
	}

	// Until the rooms load, only the server knows where the person is.
	const origin = room ? `From ${room.name}` : directory && "No room chosen: your name is sent instead"
	const frame = {
		title: realEmergency ? "Real emergency" : seenAlertId ? "Change alert" : "Send alert",
		subtitle: user.schoolId ? origin : school?.name,
		right: <LivePill />,
		onBack: isOnItsWay({ attempt }) ? undefined : navigation.goBack,
	}

	if (attempt) {
		return (
			<Screen {...frame} strips={<AlertStrip />}>
				<SendProgress attempt={attempt} isDrill={isDrill} />
			</Screen>
		)
	}

	const drillSwitch = choosesDrill && (
		<SwitchRow
			icon="school"
			label="Drill"
			description={isDrill ? "On: announced as a drill" : "Off: this will be a real alert"}
			value={isDrill}
			onChange={(value) => setDraft({ ...draft, isDrill: value })}
		/>
	)

	// No strip may appear here: it would move the tile from under a finger that is holding it.
	return (
		<Screen {...frame} footer={drillSwitch}>
			{seen && <ChangeNote seen={seen} realEmergency={realEmergency} />}
			<View style={styles.grid}>
				{gridOrder.map((type) => (
					<AlertTile
						key={type}
						type={type}
						isDrill={isDrill}
						onAsk={() => setDraft({ ...draft, asking: type })}
						onSend={() => handleSend(type)}
					/>
				))}
			</View>
			<Text variant="small" muted center style={styles.hint}>
				Hold for 1.5 seconds to send. Let go to cancel.
			</Text>
			{asking && (
				<QuestionSheet
					type={asking}
					isDrill={isDrill}
					draft={draft}
					onChange={setDraft}
					onSend={() => handleSend(asking)}
					onClose={() => setDraft({ ...draft, asking: null })}
				/>
			)}
		</Screen>
	)
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.sm },
	hint: { flexGrow: 1 },
})
