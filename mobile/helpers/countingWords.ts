import { replyNames } from "@musterbell/core/model/reply"
import type { Errand } from "../stores/queue"

export function studentCount(count: number): string {
	return count === 1 ? "1 student" : `${count} students`
}

export function errandName(errand: Errand): string {
	if (errand.type === "move") return "Your change of room"
	if (errand.type === "tap") return replyNames[errand.tap.kind] + (errand.tap.selected ? "" : ", withdrawn")
	const { marks } = errand.sheet
	const missing = marks.filter((mark) => mark.status === "missing").length
	if (missing === marks.length) return `${studentCount(missing)} missing`
	return `Attendance for ${studentCount(marks.length)}${missing > 0 ? `, ${missing} missing` : ""}`
}
