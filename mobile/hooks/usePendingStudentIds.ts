import { useQueue } from "./useQueue"

/** The students who have a mark that is still in the queue. */
export function usePendingStudentIds(): Set<string> {
	const marks = useQueue().flatMap((item) => (item.type === "sheet" ? item.sheet.marks : []))
	return new Set(marks.map((mark) => mark.studentId))
}
