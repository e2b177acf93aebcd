import type { DistrictSchool } from "@musterbell/core/contract/district"
import type { LiveState } from "@musterbell/core/live/liveState"
import { progressOf } from "@musterbell/core/live/progress"
import type { Alert } from "@musterbell/core/model/alert"

/** From the dashboard's answer, or from what has been heard since, whichever is newer. */
export function alertAt(school: DistrictSchool, live: LiveState | undefined): Alert | null {
	return live && live.seq >= school.seq ? live.alert : school.alert
}

export function withNews(school: DistrictSchool, live: LiveState | undefined): DistrictSchool {
	const alert = alertAt(school, live)
	// Until its staff are known, only the alert itself has been heard of, and the answer's counts are the better ones.
	if (alert !== live?.alert || (alert?.id === school.alert?.id && live.deliveries.length === 0)) return school
	return { ...school, alert, ...progressOf(live.deliveries, live.replies, live.attendance) }
}

/** A school whose subscription has lapsed keeps working only until its alert ends. */
export function isServed(school: DistrictSchool): boolean {
	return school.subscriptionActive || school.alert !== null
}
