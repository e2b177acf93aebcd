import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useStore } from "zustand"
import { EndedCard } from "../../components/alerts/EndedCard"
import { NoAlertCard } from "../../components/alerts/NoAlertCard"
import { SendAlertStage } from "../../components/alerts/SendAlertStage"
import { UnsentAttendance } from "../../components/attendance/UnsentAttendance"
import { NextDrillCard } from "../../components/drills/NextDrillCard"
import { NurseRequests } from "../../components/help/NurseRequests"
import { OwnRequests } from "../../components/help/OwnRequests"
import { LivePill } from "../../components/live/LivePill"
import { OfflineStrip } from "../../components/live/OfflineStrip"
import { MissingStudents } from "../../components/missing/MissingStudents"
import { PendingItems } from "../../components/replies/PendingItems"
import { CurrentRoomCard } from "../../components/rooms/CurrentRoomCard"
import { FirstSteps } from "../../components/setup/FirstSteps"
import { Screen } from "../../components/ui/Screen"
import { UnsavedWork } from "../../components/UnsavedWork"
import { useSchoolId } from "../../contexts/SchoolContext"
import { useStores } from "../../contexts/StoresContext"
import { endIsNews } from "../../helpers/endIsNews"
import { useLive } from "../../hooks/useLive"
import { useNow } from "../../hooks/useNow"
import { useSchool } from "../../hooks/useSchool"

export function IdleAlert(): ReactElement {
	const navigation = useNavigation()
	const schoolId = useSchoolId()
	const school = useSchool()
	const confirmed = useStore(useStores().live, (live) => !!live.confirmed[schoolId])
	const lastEnded = useLive((live) => live.lastEnded)
	const now = useNow(60_000)

	const news = (
		<>
			{lastEnded && endIsNews(lastEnded, now) && (
				<>
					<EndedCard alert={lastEnded} />
					<UnsentAttendance alert={lastEnded} />
				</>
			)}
			<NoAlertCard confirmed={confirmed} />
			<UnsavedWork />
			<PendingItems />
			<NurseRequests />
			<OwnRequests />
		</>
	)

	return (
		<Screen
			title="Alert"
			subtitle={school?.name}
			right={<LivePill />}
			strips={<OfflineStrip note="Alerts cannot reach this device." />}
			scroll={false}
		>
			<SendAlertStage above={news} onSend={() => navigation.navigate("SendAlert", { schoolId })}>
				<MissingStudents />
				<CurrentRoomCard />
				<NextDrillCard />
				<FirstSteps />
			</SendAlertStage>
		</Screen>
	)
}
