import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import { useMemo } from "react"
import { pendingMarks, withPendingMarks } from "../helpers/pending"
import { useDirectory } from "./useDirectory"
import { useLive } from "./useLive"
import { useQueue } from "./useQueue"
import { useUser } from "./useUser"

/** Where students stand as far as this person knows, their own pending marks and late reports included. */
export function useAttendance(): AttendanceEntry[] {
	const current = useLive((live) => live.attendance)
	const late = useLive((live) => live.late.attendance)
	const students = useDirectory()?.students
	const queued = useQueue()
	const user = useUser()

	return useMemo(
		() => withPendingMarks([...current, ...late], pendingMarks(queued, user, students ?? [])),
		[current, late, queued, user, students],
	)
}
