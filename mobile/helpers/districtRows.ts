import type { DistrictSchool } from "@musterbell/core/contract/district"
import type { LiveState } from "@musterbell/core/live/liveState"
import { progressOf } from "@musterbell/core/live/progress"
import { graverFirst } from "./alertsInForce"

/** The dashboard's answer, brought up to date by what has been heard since. */
function withNews(school: DistrictSchool, live: LiveState | undefined): DistrictSchool {
	if (!live || live.seq < school.seq) return school
	// Until its staff are known, only the alert itself has been heard of.
	if (live.alert?.id === school.alert?.id && live.deliveries.length === 0) return school
	return { ...school, alert: live.alert, ...progressOf(live.deliveries, live.replies, live.attendance) }
}

/** Schools in alert first. Equals keep the server's order, which is by name. */
export function districtRows(schools: DistrictSchool[], live: Record<string, LiveState>): DistrictSchool[] {
	return schools.map((school) => withNews(school, live[school.id])).sort((a, b) => graverFirst(a.alert, b.alert))
}

/** A school whose subscription has lapsed keeps working only until its alert ends. */
export function isServed(school: DistrictSchool): boolean {
	return school.subscriptionActive || school.alert !== null
}
