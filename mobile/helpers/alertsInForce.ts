import type { LiveState } from "@musterbell/core/live/liveState"
import type { Alert } from "@musterbell/core/model/alert"

/** Newest first. */
export function alertsInForce(schools: Record<string, LiveState>): Alert[] {
	return Object.values(schools)
		.flatMap(({ alert }) => alert ?? [])
		.sort((a, b) => b.startedAt.localeCompare(a.startedAt))
}
