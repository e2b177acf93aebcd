import { type DrillBody, newDrillBody, reminderLead } from "@musterbell/core/contract/drills"
import { dayjs } from "@musterbell/core/lib/dayjs"
import type { AlertType } from "@musterbell/core/model/alert"
import type { Drill } from "@musterbell/core/model/drill"
import { instantAt, wallClock } from "@musterbell/core/rules/schoolTime"
import { wallFormats } from "../services/dateField"

/** A drill as its form holds it: by the school's clock on the wall, wherever the device is. */
export interface DrillDraft {
	type: AlertType | null
	date: string
	time: string
	reminderMinutes: string
}

function wallTimeOf(instant: string, timeZone: string): Pick<DrillDraft, "date" | "time"> {
	const wall = wallClock(instant, timeZone)
	return { date: wall.format(wallFormats.date), time: wall.format(wallFormats.time) }
}

export function draftOf(drill: Drill | undefined, timeZone: string): DrillDraft {
	if (drill) {
		return { type: drill.type, ...wallTimeOf(drill.scheduledAt, timeZone), reminderMinutes: `${drill.reminderMinutes}` }
	}
	const tomorrow = wallClock(new Date(), timeZone).add(1, "day").format(wallFormats.date)
	return { type: null, date: tomorrow, time: "10:00", reminderMinutes: `${reminderLead.usual}` }
}

/** Throws a ZodError that names each field at fault. */
export function bodyOf(draft: DrillDraft, timeZone: string, edited?: Drill): DrillBody {
	function showsAsDrafted(instant: string): boolean {
		const { date, time } = wallTimeOf(instant, timeZone)
		return date === draft.date && time === draft.time
	}

	const wall = dayjs.utc(`${draft.date}T${draft.time}:00Z`)
	const drafted = wall.isValid() ? instantAt(wall, timeZone) : ""
	// When the clocks go back an hour comes twice, and an edit must not move the drill to the other one.
	const scheduledAt = edited && showsAsDrafted(edited.scheduledAt) ? edited.scheduledAt : drafted

	return newDrillBody(new Date())
		.refine((body) => showsAsDrafted(body.scheduledAt), {
			path: ["scheduledAt"],
			error: "The clocks skip this time on that day. Choose another.",
		})
		.parse({ type: draft.type, scheduledAt, reminderMinutes: Number(draft.reminderMinutes) })
}
