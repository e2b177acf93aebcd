import { openRequests } from "@musterbell/core/live/urgentFirst"
import type { LiveState } from "@musterbell/core/live/liveState"
import type { ReactElement } from "react"
import { Card } from "../ui/Card"
import { HelpRequestRows } from "./HelpRequests"
import { AttentionRows } from "./StudentsNeedingAttention"

/** What a phone that was offline sent after End. It stays until someone deals with it. */
export function LateArrivals({ late }: Pick<LiveState, "late">): ReactElement | null {
	const requests = openRequests(late.helpRequests)
	const missing = late.attendance.filter((entry) => entry.status === "missing")
	const waiting = requests.length + missing.length
	if (waiting === 0) return null

	return (
		<Card rows title="Arrived after the end" count={`${waiting} open`}>
			<HelpRequestRows requests={requests} />
			<AttentionRows entries={missing} />
		</Card>
	)
}
