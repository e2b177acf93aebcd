import { dotted } from "@musterbell/core/lib/words"
import type { Incident } from "@musterbell/core/model/incident"
import { timeBetween } from "@musterbell/core/reports/duration"
import { incidentName, outcomeWords } from "@musterbell/core/reports/reportWords"
import { dayAndTime } from "@musterbell/core/rules/schoolTime"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { alertLook } from "../../helpers/alertLook"
import { theme } from "../../helpers/theme"
import { ListRow } from "../ui/ListRow"

/** Only a real alert gets its colour, so that it stands out among a year's drills. */
export function IncidentRow({ incident, children }: { incident: Incident; children?: ReactNode }): ReactElement {
	const { navigate } = useNavigation()
	const { id, type, isDrill, startedAt, endedAt, timeZone, outcome } = incident
	const unbrokenDuration = timeBetween(startedAt, endedAt).replaceAll(" ", "\u00a0")
	const unusualEnd = outcome !== "resolved" && outcomeWords(incident)

	return (
		<ListRow
			divider
			icon={alertLook[type].icon}
			tint={isDrill ? theme.tints.brandSoft : alertLook[type]}
			title={incidentName(incident)}
			subtitle={dotted(dayAndTime(startedAt, timeZone), unbrokenDuration, unusualEnd)}
			onPress={() => navigate("Report", { incidentId: id })}
		>
			{children}
		</ListRow>
	)
}
