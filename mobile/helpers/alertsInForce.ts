import type { LiveState } from "@musterbell/core/live/liveState"
import { type Alert, isCode } from "@musterbell/core/model/alert"
import type { User } from "@musterbell/core/model/user"

/** Newest first. */
export function alertsInForce(schools: Record<string, LiveState>): Alert[] {
	return Object.values(schools)
		.flatMap(({ alert }) => alert ?? [])
		.sort((a, b) => b.startedAt.localeCompare(a.startedAt))
}

/** Any alert at a person's own school. For the district, drills, Codes and their own sends arrive quietly. */
export function alertsDemandingAttention(schools: Record<string, LiveState>, user: User): Alert[] {
	return alertsInForce(schools).filter(
		(alert) => user.schoolId !== null || !(alert.isDrill || isCode(alert.type) || alert.senderId === user.id),
	)
}
