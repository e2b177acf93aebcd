import type { Incident } from "@musterbell/core/model/incident"
import { wallClock } from "@musterbell/core/rules/schoolTime"
import type { ReactElement } from "react"
import { IncidentRow } from "../../components/reports/IncidentRow"
import { PagedList } from "../../components/reports/PagedList"
import { Strips } from "../../components/live/Strips"
import { BlankSlate } from "../../components/ui/BlankSlate"
import { Screen } from "../../components/ui/Screen"
import type { ScreenProps } from "../../types/navigation"

export function HistoryScreen({ route, navigation }: ScreenProps<"History">): ReactElement {
	const { schoolId, schoolName } = route.params

	return (
		<Screen title="History" subtitle={schoolName} onBack={navigation.goBack} strips={<Strips />} scroll={false}>
			<PagedList<Incident>
				path={`/schools/${schoolId}/incidents`}
				timeOf={({ startedAt }) => startedAt}
				headingOf={({ startedAt, timeZone }) => wallClock(startedAt, timeZone).format("MMMM YYYY")}
				renderItem={(incident) => <IncidentRow incident={incident} />}
				empty={
					<BlankSlate
						icon="document-text-outline"
						title="No reports yet"
						message="When an alert or a drill ends, its report will be here."
					/>
				}
			/>
		</Screen>
	)
}
