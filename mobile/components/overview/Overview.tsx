import { needingAttention, openRequests, unreachedFirst } from "@musterbell/core/live/counts"
import { headcount } from "@musterbell/core/live/headcount"
import { can } from "@musterbell/core/rules/permissions"
import { useMemo, type ReactElement } from "react"
import { useUser } from "../../hooks/useUser"
import type { Watch } from "../../hooks/useWatch"
import { useWide } from "../../hooks/useWide"
import { EndAlertButton } from "../alerts/EndAlertButton"
import { Readiness } from "../readiness/Readiness"
import { RecordLinks } from "../reports/RecordLinks"
import { ClassAttendance } from "./ClassAttendance"
import { HelpRequests } from "./HelpRequests"
import { LateArrivals } from "./LateArrivals"
import { NotReached } from "./NotReached"
import { StudentsNeedingAttention } from "./StudentsNeedingAttention"
import { Totals } from "./Totals"

/** The overview's cards: the same in the hand and beside the map. */
export function Overview({ watch }: { watch: Watch }): ReactElement {
	return (
		<>
			{watch.live.alert ? <DuringAlert {...watch} /> : <BetweenAlerts {...watch} />}
			<RecordLinks />
		</>
	)
}

function BetweenAlerts({ live, directory }: Watch): ReactElement {
	return (
		<>
			<LateArrivals late={live.late} />
			<Readiness schoolId={directory.school.id} />
		</>
	)
}

function DuringAlert({ live, directory }: Watch): ReactElement {
	const mayEnd = can(useUser().role, "endAlert")
	const wide = useWide()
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
			{live.alert && mayEnd && !wide && <EndAlertButton alert={live.alert} />}
		</>
	)
}
