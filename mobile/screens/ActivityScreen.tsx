import type { Activity } from "@musterbell/core/model/activity"
import { useNavigation, useRoute } from "@react-navigation/native"
import type { ReactElement } from "react"
import { LivePill } from "../components/live/LivePill"
import { ActivityRow } from "../components/reports/ActivityRow"
import { PagedList } from "../components/reports/PagedList"
import { Strips } from "../components/live/Strips"
import { BlankSlate } from "../components/ui/BlankSlate"
import { Screen } from "../components/ui/Screen"
import { dayName } from "../helpers/dayName"
import { useUser } from "../hooks/useUser"

export function ActivityScreen(): ReactElement {
	const { goBack } = useNavigation()
	const isTab = useRoute().name === "Activity"
	const { name, schoolId } = useUser()

	return (
		<Screen
			title="Activity"
			subtitle={name}
			onBack={isTab ? undefined : goBack}
			right={<LivePill />}
			strips={<Strips />}
			scroll={false}
		>
			<PagedList<Activity>
				path="/me/activity"
				timeOf={({ at }) => at}
				headingOf={({ at, timeZone }) => dayName(at, timeZone)}
				renderItem={(activity) => <ActivityRow activity={activity} namesSchool={schoolId === null} />}
				empty={
					<BlankSlate
						icon="time-outline"
						title="No activity yet."
						message="Alerts that you send, reply to or take part in will be listed here."
					/>
				}
			/>
		</Screen>
	)
}
