import { needingAttention, openRequests, unreachedFirst } from "@musterbell/core/live/counts"
import { headcount } from "@musterbell/core/live/headcount"
import { useMemo, type ReactElement } from "react"
import type { Watch } from "../../hooks/useWatch"
import { ClassAttendance } from "./ClassAttendance"
import { HelpRequests } from "./HelpRequests"
import { LateArrivals } from "./LateArrivals"
import { NotReached } from "./NotReached"
import { StudentsNeedingAttention } from "./StudentsNeedingAttention"
import { Totals } from "./Totals"

/** The overview's cards: the same in the hand and beside the map. */
export function Overview({ watch }: { watch: Watch }): ReactElement {
	if (watch.live.alert) return <DuringAlert {...watch} />
	return (
		<>
			<LateArrivals late={watch.live.late} />
		</>
	)
}

function DuringAlert({ live, directory }: Watch): ReactElement {
	const staff = useMemo(() => unreachedFirst(live.deliveries), [live.deliveries])
	const count = useMemo(() => headcount(live.attendance, directory), [live.attendance, directory])
	const attention = useMemo(() => needingAttention(live.attendance), [live.attendance])

	return (
		<>
			<Totals staff={staff} students={directory.students} count={count} />
			<HelpRequests requests={openRequests(live.helpRequests)} />
			<StudentsNeedingAttention entries={attention} />
			<LateArrivals late={live.late} />
			<NotReached staff={staff} />
			<ClassAttendance students={directory.students} count={count} />
		</>
	)
}
