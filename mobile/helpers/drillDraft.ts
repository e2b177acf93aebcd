import { type DrillBody, newDrillBody, reminderLead } from "@musterbell/core/contract/drills"
import { dayjs } from "@musterbell/core/lib/dayjs"
import type { AlertType } from "@musterbell/core/model/alert"
import type { Drill } from "@musterbell/core/model/drill"
import { instantAt, wallClock } from "@musterbell/core/rules/schoolTime"
import { wallFormats } from "../services/dateField"

/** A drill as its form holds it: by the school's clock on the wall, wherever the device is. */
export interface DrillDraft {
	type: AlertType | null
	scheduledAt: { date: string; time: string }
	reminderMinutes: string
}

function wallTimeOf(instant: string, timeZone: string): DrillDraft["scheduledAt"] {
	const wall = wallClock(instant, timeZone)
	return { date: wall.format(wallFormats.date), time: wall.format(wallFormats.time) }
}

function nextWeekday(timeZone: string): string {
	let day = wallClock(new Date(), timeZone).add(1, "day")
	while (["Sat", "Sun"].includes(day.format("ddd"))) day = day.add(1, "day")
	return day.format(wallFormats.date)
}

export function draftOf(drill: Drill | undefined, timeZone: string): DrillDraft {
	if (drill) {
		return {
			type: drill.type,
			scheduledAt: wallTimeOf(drill.scheduledAt, timeZone),
			reminderMinutes: `${drill.reminderMinutes}`,
		}
	}
	const scheduledAt = { date: nextWeekday(timeZone), time: "10:00" }
	return { type: null, scheduledAt, reminderMinutes: `${reminderLead.usual}` }
}

/** Throws a ZodError that names each field at fault. */
export function bodyOf(draft: DrillDraft, timeZone: string, edited?: Drill): DrillBody {
	const { date, time } = draft.scheduledAt

	function showsAsDrafted(instant: string): boolean {
		const shown = wallTimeOf(instant, timeZone)
		return shown.date === date && shown.time === time
	}

	const wall = dayjs.utc(`${date}T${time}:00Z`)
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
