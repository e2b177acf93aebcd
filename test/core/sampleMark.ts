import type { AttendanceStatus, Mark } from "@musterbell/core/model/attendance"

export function sampleMark(id: string, markedBy: string, status: AttendanceStatus, more: Partial<Mark> = {}): Mark {
	return {
		id,
		schoolId: "school",
		incidentId: "incident",
		alertId: "alert",
		isDrill: false,
		classId: "science",
		studentId: "maya",
		studentName: "Maya Ortiz",
		grade: "7",
		status,
		location: status === "elsewhere" ? "Gym" : null,
		resolves: [],
		markedBy,
		markedByName: markedBy,
		roomId: null,
		roomName: null,
		markedAt: "2027-01-12T16:42:00.000Z",
		late: false,
		...more,
	}
}
