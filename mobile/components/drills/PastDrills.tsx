import type { Drill } from "@musterbell/core/model/drill"
import { alertName } from "@musterbell/core/rules/alertName"
import { dayAndTime } from "@musterbell/core/rules/schoolTime"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { useAlert } from "../../hooks/useAlert"
import { useTimeZone } from "../../hooks/useTimeZone"
import { openTab } from "../../navigation/navigationRef"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

type Props = {
	drills: Drill[]
	/** Left out for someone who may only read. */
	onEdit?: (drill: Drill) => void
}

const timeOf = (drill: Drill): string => drill.startedAt ?? drill.scheduledAt

/** For the office, a drill that was run leads to its report, and one that was not to a new date. */
export function PastDrills({ drills, onEdit }: Props): ReactElement {
	const navigation = useNavigation()
	const inForce = useAlert()
	const timeZone = useTimeZone()
	const newestFirst = [...drills].sort((a, b) => timeOf(b).localeCompare(timeOf(a)))

	function handleOpen(drill: Drill): void {
		const { incidentId } = drill
		if (!incidentId) onEdit?.(drill)
		else if (incidentId === inForce?.incidentId) openTab("Overview")
		else navigation.navigate("Report", { incidentId })
	}

	return (
		<Card rows title="Recent drills">
			{newestFirst.map((drill) => (
				<ListRow
					key={drill.id}
					divider
					icon={drill.alertId ? "checkmark" : "remove"}
					tint={drill.alertId ? theme.tints.greenSoft : theme.tints.greySoft}
					title={alertName({ type: drill.type, isDrill: true })}
					subtitle={`${drill.alertId ? "Run" : "Not run"} · ${dayAndTime(timeOf(drill), timeZone)}`}
					onPress={onEdit && (() => handleOpen(drill))}
				/>
			))}
		</Card>
	)
}
