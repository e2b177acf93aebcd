import { z } from "zod"
import { dayjs } from "../lib/dayjs"
import { alertTypes } from "../model/alert"
import type { Drill } from "../model/drill"
import { id } from "./fields"

export type DrillBody = Pick<Drill, "type" | "scheduledAt" | "reminderMinutes">

export const reminderLead = { shortest: 5, usual: 15, longest: 1440 }

const furthestYears = 5
const leadProblem = `Enter a whole number of minutes from ${reminderLead.shortest} to ${reminderLead.longest}.`

const type = z.enum(alertTypes, "Choose a type of drill.")
const reminderMinutes = z
	.int(leadProblem)
	.min(reminderLead.shortest, leadProblem)
	.max(reminderLead.longest, leadProblem)

function timeAhead(now: Date): z.ZodType<string> {
	return z.iso
		.datetime({ offset: true, abort: true, error: "Choose a date and a time." })
		.refine((time) => dayjs(time).isAfter(now), "This time has passed. Choose a later one.")
		.refine((time) => dayjs(time).diff(now, "year") < furthestYears, `Choose a date within ${furthestYears} years.`)
		.transform((time) => dayjs(time).toISOString())
}

export function newDrillBody(now: Date): z.ZodType<DrillBody & { draftId?: string }> {
	return z.object({
		type,
		scheduledAt: timeAhead(now),
		reminderMinutes: reminderMinutes.default(reminderLead.usual),
		/** Made by the client, so that saving again after a lost answer adds no second drill. */
		draftId: id.optional(),
	})
}

export function drillChangesBody(now: Date): z.ZodType<Partial<DrillBody>> {
	return z.object({ type, scheduledAt: timeAhead(now), reminderMinutes }).partial()
}
