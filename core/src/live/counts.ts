import { type AttendanceEntry, attendanceStatuses } from "../model/attendance"
import { helpKinds, type HelpRequest } from "../model/helpRequest"

/** Most urgent first, then the longest waiting. */
export function openRequests(requests: HelpRequest[]): HelpRequest[] {
	return requests
		.filter((request) => request.status === "open")
		.sort((a, b) => helpKinds.indexOf(a.kind) - helpKinds.indexOf(b.kind) || a.openedAt.localeCompare(b.openedAt))
}

/** Missing, then elsewhere, then absent, then those whom one person marked present and another did not. */
export function needingAttention(entries: AttendanceEntry[]): AttendanceEntry[] {
	const rank = (entry: AttendanceEntry): number => attendanceStatuses.indexOf(entry.status)
	return entries
		.filter((entry) => entry.status !== "present" || entry.others.some((mark) => mark.status !== "present"))
		.sort((a, b) => rank(a) - rank(b) || a.markedAt.localeCompare(b.markedAt))
}

/** Rounds down, so that 100% means everyone. */
export function percentOf(part: number, whole: number): number {
	return whole === 0 ? 0 : Math.floor((part * 100) / whole)
}
