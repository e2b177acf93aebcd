import { needingAttention, openRequests, unreachedFirst } from "@musterbell/core/live/urgentFirst"
import { headcount } from "@musterbell/core/live/headcount"
import { useMemo, type ReactElement } from "react"
import { endIsNews } from "../../helpers/endIsNews"
import { useNow } from "../../hooks/useNow"
import type { Watch } from "../../hooks/useWatch"
import { EndedCard } from "../alerts/EndedCard"
import { Readiness } from "../readiness/Readiness"
import { RecordLinks } from "../reports/RecordLinks"
import { Button } from "../ui/Button"
import { ClassAttendance } from "./ClassAttendance"
import { HelpRequests } from "./HelpRequests"
import { LateArrivals } from "./LateArrivals"
import { NotReached } from "./NotReached"
import { StudentsNeedingAttention } from "./StudentsNeedingAttention"
import { Totals } from "./Totals"

type Props = { watch: Watch; onEnd?: () => void }

/** The overview's cards: the same in the hand and beside the map. */
export function Overview({ watch, onEnd }: Props): ReactElement {
	return (
		<>
			{watch.live.alert ? <DuringAlert {...watch} /> : <BetweenAlerts {...watch} />}
			{watch.live.alert && onEnd && <Button label="End alert" icon="stop-circle" variant="dark" onPress={onEnd} />}
			<RecordLinks />
		</>
	)
}

function BetweenAlerts({ live: { late, lastEnded }, directory }: Watch): ReactElement {
	const now = useNow(60_000)
	return (
		<>
			<LateArrivals late={late} />
			{lastEnded && endIsNews(lastEnded, now) && <EndedCard alert={lastEnded} />}
			<Readiness schoolId={directory.school.id} />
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
