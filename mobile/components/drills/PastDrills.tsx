import type { Drill } from "@musterbell/core/model/drill"
import { alertName } from "@musterbell/core/rules/alertName"
import { dayAndTime } from "@musterbell/core/rules/schoolTime"
import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { useTimeZone } from "../../hooks/useTimeZone"
import { Card } from "../ui/Card"
import { ListRow } from "../ui/ListRow"

type Props = {
	drills: Drill[]
	/** Left out for someone who may only read. */
	onEdit?: (drill: Drill) => void
}

const timeOf = (drill: Drill): string => drill.startedAt ?? drill.scheduledAt

/** For the office, a drill that was not run leads to a new date. */
export function PastDrills({ drills, onEdit }: Props): ReactElement {
	const timeZone = useTimeZone()
	const newestFirst = [...drills].sort((a, b) => timeOf(b).localeCompare(timeOf(a)))

	return (
		<Card rows title="Recent drills">
			{newestFirst.map((drill) => (
				<ListRow
					key={drill.id}
					divider
					icon={drill.alertId ? "checkmark" : "remove"}
					tone={drill.alertId ? theme.tones.greenSoft : theme.tones.greySoft}
					title={alertName({ type: drill.type, isDrill: true })}
					subtitle={`${drill.alertId ? "Run" : "Not run"} · ${dayAndTime(timeOf(drill), timeZone)}`}
					onPress={onEdit && !drill.alertId ? () => onEdit(drill) : undefined}
				/>
			))}
		</Card>
	)
}
