import type { LiveState } from "@musterbell/core/live/liveState"
import type { Live } from "./live"

/** What only the cache knows of may have ended long ago, so it makes no sound and raises no banner. */
export function confirmedSchools(live: Live): LiveState[] {
	const { schools, confirmed } = live.getState()
	return Object.entries(schools).flatMap(([schoolId, state]) => (confirmed[schoolId] ? state : []))
}
