import type { LiveEvent } from "../contract/events"
import type { AttendanceEntry } from "../model/attendance"
import type { HelpRequest } from "../model/helpRequest"
import type { Role } from "../model/user"
import { rolesToldOf } from "../rules/notices"
import { can } from "../rules/permissions"
import { standingMarks } from "../rules/studentStatus"
import type { LiveState } from "./liveState"

/** With no id, anyone who has the role. */
export interface Viewer {
	id?: string
	role: Role
}

function seesRequest(viewer: Viewer, request: HelpRequest): boolean {
	return request.userId === viewer.id || rolesToldOf[request.kind].includes(viewer.role)
}

/** Staff follow a student who was reported missing, since the child may be with them. Otherwise, only their own marks. */
export function entriesVisibleTo(viewer: Viewer, entries: AttendanceEntry[]): AttendanceEntry[] {
	if (can(viewer.role, "monitor")) return entries
	return entries.flatMap((entry) => {
		if (entry.wasMissing) return entry
		const own = standingMarks(entry).find((mark) => mark.markedBy === viewer.id)
		return own ? { ...entry, ...own, others: [] } : []
	})
}

export function stateVisibleTo(viewer: Viewer, state: LiveState): LiveState {
	if (can(viewer.role, "monitor")) return state
	const isOwn = (record: { userId: string }): boolean => record.userId === viewer.id
	const visible = ({ helpRequests, attendance }: LiveState["late"]): LiveState["late"] => ({
		helpRequests: helpRequests.filter((request) => seesRequest(viewer, request)),
		attendance: entriesVisibleTo(viewer, attendance),
	})
	return {
		...state,
		...visible(state),
		late: visible(state.late),
		replies: state.replies.filter(isOwn),
		deliveries: state.deliveries.filter(isOwn),
	}
}

/** The event itself, the part of it that the viewer may see, or null. */
export function eventVisibleTo(viewer: Viewer, event: LiveEvent): LiveEvent | null {
	if (can(viewer.role, "monitor")) return event
	switch (event.name) {
		case "alert:started":
		case "alert:updated":
		case "alert:ended":
		case "alert:current":
		case "live:stale":
		case "drill:changed":
			return event
		case "reply:updated":
			return event.reply.userId === viewer.id ? event : null
		case "help:opened":
		case "help:cleared":
			return seesRequest(viewer, event.request) ? event : null
		case "attendance:marked": {
			const entries = entriesVisibleTo(viewer, event.entries)
			return entries.length > 0 ? { ...event, entries } : null
		}
		case "delivery:updated":
			return null
	}
}

/** The one person who may see more of an event than others of their role. */
export function ownerOf(event: LiveEvent): string | null {
	if ("reply" in event) return event.reply.userId
	if ("request" in event) return event.request.userId
	return "markedBy" in event ? event.markedBy : null
}
