import type { LiveState } from "@musterbell/core/live/liveState"
import { type Alert, alertTypes } from "@musterbell/core/model/alert"

/** Newest first. */
export function alertsInForce(schools: Record<string, LiveState>): Alert[] {
	return Object.values(schools)
		.flatMap(({ alert }) => alert ?? [])
		.sort((a, b) => b.startedAt.localeCompare(a.startedAt))
}

/** Real alerts by urgency, then drills, then no alert. */
export function graverFirst(a: Alert | null, b: Alert | null): number {
	const { length } = alertTypes
	const rank = (alert: Alert | null): number =>
		alert ? alertTypes.indexOf(alert.type) + (alert.isDrill ? length : 0) : length * 2
	return rank(a) - rank(b)
}
