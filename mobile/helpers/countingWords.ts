import { counted, dotted } from "@musterbell/core/lib/words"
import { type AttendanceEntry, attendanceNames } from "@musterbell/core/model/attendance"
import { replyNames } from "@musterbell/core/model/reply"
import type { SheetRow } from "@musterbell/core/rules/attendanceSheet"
import type { Errand } from "../stores/queue"

export function errandName(errand: Errand): string {
	if (errand.type === "move") return "Your change of room"
	if (errand.type === "tap") {
		const { kind, selected, assistanceType } = errand.tap
		const how = selected ? assistanceType : "withdrawn"
		return how ? `${replyNames[kind]} (${how})` : replyNames[kind]
	}
	const { marks } = errand.sheet
	const missing = marks.filter((mark) => mark.status === "missing").length
	if (marks.every((mark) => mark.resolves?.length)) return `${counted(marks.length, "student")} found`
	if (missing === marks.length) return `${counted(missing, "student")} missing`
	return `Attendance for ${counted(marks.length, "student")}${missing > 0 ? `, ${missing} missing` : ""}`
}

/** "From Room 110 · seen in Library" */
export function missingWords(entry: AttendanceEntry): string {
	const sighting = entry.others.findLast((mark) => mark.status === "present")
	return dotted(
		entry.roomName && `From ${entry.roomName}`,
		sighting && (sighting.roomName ? `seen in ${sighting.roomName}` : `seen by ${sighting.markedByName}`),
		entry.late && entry.isDrill && "in a drill",
		entry.syncState === "pending" && "pending",
	)
}

/** "Present · Library · Dana Reyes" */
export function foundWords({ status, location, roomName, markedByName, syncState }: AttendanceEntry): string {
	return dotted(
		attendanceNames[status],
		status === "present" ? roomName : location,
		syncState === "pending" ? "pending" : markedByName,
	)
}

/** Whose word a row's status is and, if it is this person's, how far it has got. */
export function progressOf({ status, edit, sent, entry }: SheetRow): string | undefined {
	if (edit?.status === status) return undefined
	if (sent?.status === status) return entry?.syncState === "pending" ? "Pending" : "Sent"
	return status ? entry?.markedByName : undefined
}
