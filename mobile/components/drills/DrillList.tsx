import type { Drill } from "@musterbell/core/model/drill"
import type { ReactElement } from "react"
import { isPlanned, zoneNote } from "../../helpers/drillWords"
import { useNow } from "../../hooks/useNow"
import { useTimeZone } from "../../hooks/useTimeZone"
import { BlankSlate } from "../ui/BlankSlate"
import { Text } from "../ui/Text"
import { DrillCard } from "./DrillCard"
import { PastDrills } from "./PastDrills"

type Props = {
	drills: Drill[]
	/** Left out for someone who may only read. */
	onEdit?: (drill: Drill) => void
}

export function DrillList({ drills, onEdit }: Props): ReactElement {
	const timeZone = useTimeZone()
	const now = useNow(30_000)
	const planned = drills.filter((drill) => isPlanned(drill, now, timeZone))
	const past = drills.filter((drill) => !isPlanned(drill, now, timeZone))
	const note = drills.length > 0 && zoneNote(timeZone)
	const whatNext = onEdit
		? "Schedule one, and all staff are reminded before it."
		: "When the office schedules one, it shows here and you get a reminder."

	return (
		<>
			{planned.length === 0 && <BlankSlate icon="calendar" title="No drills planned" message={whatNext} />}
			{planned.map((drill) => (
				<DrillCard key={drill.id} drill={drill} now={now} onEdit={onEdit} />
			))}
			{past.length > 0 && <PastDrills drills={past} onEdit={onEdit} />}
			{!!note && (
				<Text variant="small" muted center>
					{note}
				</Text>
			)}
		</>
	)
}
