/** In the order in which the office needs to hear of them. */
export const attendanceStatuses = ["missing", "elsewhere", "absent", "present"] as const
export type AttendanceStatus = (typeof attendanceStatuses)[number]

/** What one person said of one student. Marks are appended and never rewritten. */
export interface Mark {
	id: string
	schoolId: string
	incidentId: string
	alertId: string
	isDrill: boolean
	classId: string | null
	studentId: string
	studentName: string
	grade: string
	status: AttendanceStatus
	location: string | null
	/** The missing marks that this one answers. */
	resolves: string[]
	markedBy: string
	markedByName: string
	/** Where the person who marked was. */
	roomId: string | null
	roomName: string | null
	markedAt: string
	/** It arrived after its incident had ended. */
	late: boolean
}

/** Where a student stands: the mark that decides, with the others that still stand. */
export interface AttendanceEntry extends Mark {
	/** Pending only on the device whose queue still holds the mark. */
	syncState: "pending" | "sent"
	others: Mark[]
	/** Someone reported the student missing in this incident, whether or not they have been found. */
	wasMissing: boolean
	/** Such a report arrived after the incident had ended. */
	wasMissingLate: boolean
	/** How many marks the student has, so that a late copy never replaces a newer one. */
	version: number
}

export const attendanceNames: Record<AttendanceStatus, string> = {
	present: "Present",
	absent: "Absent",
	missing: "Missing",
	elsewhere: "Elsewhere",
}
