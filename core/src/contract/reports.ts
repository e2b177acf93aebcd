import { z } from "zod"
import { optionalText } from "./fields"

export const longestNote = 2000

/** A note that is left out stays as it is, so two administrators do not undo each other. */
export const notesBody = z.object({
	conditions: optionalText(longestNote),
	weather: optionalText(longestNote),
	problems: optionalText(longestNote),
})
export type NotesBody = z.infer<typeof notesBody>

const yearProblem = "Give the year in which the school year begins, such as 2026."

export const drillLogQuery = z.object({
	year: z
		.string(yearProblem)
		.regex(/^2\d{3}$/, yearProblem)
		.transform(Number)
		.optional(),
})
