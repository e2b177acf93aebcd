import { z } from "zod"
import { type AttendanceEntry, attendanceStatuses } from "../model/attendance"
import { id, optionalText } from "./fields"

const longestLocation = 80
export const mostMarks = 5000

/** What a person says of one student. */
export const markFields = z
	.object({
		status: z.enum(attendanceStatuses, "Choose present, absent, missing or elsewhere."),
		location: optionalText(longestLocation),
		/** The missing marks that this one answers. */
		resolves: z.array(id, "List the ids of the missing marks.").optional(),
	})
	.refine((mark) => mark.status !== "elsewhere" || mark.location, {
		path: ["location"],
		error: "Say where the student is.",
	})
export type MarkFields = z.infer<typeof markFields>

/** Its id is made by the client, so that a replay is known for one. */
const markBody = markFields.safeExtend({ id, studentId: id })
export type MarkBody = z.infer<typeof markBody>

export const sheetBody = z.object({
	classId: id.nullish(),
	marks: z
		.array(z.unknown(), "List the marks.")
		.min(1, "Mark at least one student.")
		.max(mostMarks, `Send at most ${mostMarks} marks at once.`)
		.pipe(z.array(markBody))
		.refine((marks) => new Set(marks.map((mark) => mark.id)).size === marks.length, "Give each mark its own id."),
})
export type SheetBody = z.infer<typeof sheetBody>

export interface SheetAnswer {
	/** Where the sheet's students stand now, as far as its sender may see. */
	attendance: AttendanceEntry[]
	/** The school has no such students, so their marks alone were not kept. */
	unknownStudentIds: string[]
}
