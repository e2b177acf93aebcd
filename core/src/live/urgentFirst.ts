import { type AttendanceEntry, attendanceStatuses } from "../model/attendance"
import { type Delivery, isReached } from "../model/delivery"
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

const alphabet = new Intl.Collator()

/** Those who have not been reached, then those who have, each by name. */
export function unreachedFirst(deliveries: Delivery[]): Delivery[] {
	return [...deliveries].sort(
		(a, b) => Number(isReached(a)) - Number(isReached(b)) || alphabet.compare(a.userName, b.userName),
	)
}
