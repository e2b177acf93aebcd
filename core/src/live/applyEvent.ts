import type { LiveEvent } from "../contract/events"
import type { Alert } from "../model/alert"
import type { AttendanceEntry } from "../model/attendance"
import type { HelpRequest } from "../model/helpRequest"
import { entryKey } from "../rules/studentStatus"
import { emptyLiveState, type LiveState } from "./liveState"
import { mergeDeliveries, mergeNewest } from "./merge"

const idOf = (record: { id: string }): string => record.id

/** An event that is repeated, or older than the state, changes nothing. So any event may follow any snapshot. */
export function applyEvent(state: LiveState, event: LiveEvent): LiveState {
	switch (event.name) {
		case "alert:started":
			return event.seq > state.seq
				? { ...withAlert(state, event.seq, event.alert), directoryVersion: event.directoryVersion }
				: state
		case "alert:current":
		case "alert:updated":
		case "alert:ended":
			return event.seq > state.seq ? withAlert(state, event.seq, event.alert) : state
		case "reply:updated":
			if (event.reply.alertId !== state.alert?.id) return state
			return { ...state, replies: mergeNewest(state.replies, [event.reply], idOf) }
		case "help:opened":
		case "help:cleared":
			return withRequest(state, event.request)
		case "attendance:marked":
			return withEntries(state, event.entries)
		case "delivery:updated": {
			const current = event.deliveries.filter((delivery) => delivery.alertId === state.alert?.id)
			return { ...state, deliveries: mergeDeliveries(state.deliveries, current) }
		}
		case "drill:changed":
		case "live:stale":
			return state
	}
}

function withAlert(state: LiveState, seq: number, alert: Alert): LiveState {
	const idle = { ...emptyLiveState, seq, late: state.late, directoryVersion: state.directoryVersion }
	if (alert.status === "ended") return { ...idle, lastEnded: alert }
	if (alert.id === state.alert?.id) return { ...state, seq, alert }
	if (alert.incidentId !== state.alert?.incidentId) return { ...idle, alert }
	return { ...idle, alert, helpRequests: state.helpRequests, attendance: state.attendance }
}

function withRequest(state: LiveState, request: HelpRequest): LiveState {
	if (request.late) {
		return { ...state, late: { ...state.late, helpRequests: mergeNewest(state.late.helpRequests, [request], idOf) } }
	}
	if (request.incidentId !== state.alert?.incidentId) return state
	return { ...state, helpRequests: mergeNewest(state.helpRequests, [request], idOf) }
}

function withEntries(state: LiveState, entries: AttendanceEntry[]): LiveState {
	const late = entries.filter((entry) => entry.wasMissingLate)
	const current = entries.filter((entry) => entry.incidentId === state.alert?.incidentId)
	return {
		...state,
		attendance: mergeNewest(state.attendance, current, (entry) => entry.studentId),
		late:
			late.length > 0 ? { ...state.late, attendance: mergeNewest(state.late.attendance, late, entryKey) } : state.late,
	}
}
