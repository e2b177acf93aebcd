import type { LiveEvent } from "@musterbell/core/contract/events"
import { pace } from "../helpers/pace"

/**
 * Each change of attendance makes its readers go through the whole school, so when every class reports at once
 * their sheets are applied together. A person's own sheet, and one that names a missing student, never waits.
 */
export function gatherSheets(userId: string, apply: (event: LiveEvent) => void): (event: LiveEvent) => void {
	const bySchool = new Map<string, LiveEvent<"attendance:marked">>()

	const { ask } = pace(() => {
		for (const [schoolId, gathered] of bySchool) {
			bySchool.delete(schoolId)
			// Of two entries for one student, the last in an event counts.
			apply({ ...gathered, entries: gathered.entries.sort((a, b) => a.version - b.version) })
		}
	})

	return (event) => {
		if (event.name !== "attendance:marked") return apply(event)
		if (event.markedBy === userId || event.entries.some((entry) => entry.wasMissing)) return apply(event)
		const waiting = bySchool.get(event.schoolId)?.entries ?? []
		bySchool.set(event.schoolId, { ...event, entries: waiting.concat(event.entries) })
		ask()
	}
}
