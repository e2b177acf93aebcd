import type { SheetAnswer, SheetBody } from "@musterbell/core/contract/attendance"
import type { LiveEvent } from "@musterbell/core/contract/events"
import { eventVisibleTo } from "@musterbell/core/live/visibleTo"
import type { Alert } from "@musterbell/core/model/alert"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { readAlert } from "../alerts/queries"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { readAttendance } from "./queries"
import { giveWayToAlerts, inSlowLane } from "./slowLane"
import { storeSheet } from "./storeSheet"

export async function sendSheet(deps: Deps, actor: Actor, alertId: string, sheet: SheetBody): Promise<SheetAnswer> {
	const alert = await readAlert(deps.db, alertId)
	authorise(actor, "respond", alert.schoolId)

	const take = (): Promise<SheetAnswer> => takeSheet(deps, actor, alert, sheet)
	return sheet.marks.some((mark) => mark.status === "missing") ? take() : inSlowLane(take)
}

async function takeSheet(deps: Deps, actor: Actor, alert: Alert, sheet: SheetBody): Promise<SheetAnswer> {
	const { db, live, receipts, clock } = deps
	const { schoolId } = alert
	await giveWayToAlerts(deps)
	await storeSheet(db, sheet, { alert, actor, at: clock.now().toISOString() })
	await giveWayToAlerts(deps)

	// Read after the commit: of two sheets at once, the later then sees both, and its entries have the higher version.
	const studentIds = [...new Set(sheet.marks.map((mark) => mark.studentId))]
	const entries = await readAttendance(db, alert.incidentId, studentIds)
	if (entries.length === 0) throw new Refusal(404, "notFound", "None of these students is on the school's roster.")

	// A replay is published too, since the server that stored it may have died before it could tell anyone.
	const event: LiveEvent = { name: "attendance:marked", schoolId, markedBy: actor.id, entries }
	live.publish(event)
	receipts.acted(actor, alert)

	const visible = eventVisibleTo(actor, event)
	const known = new Set(entries.map((entry) => entry.studentId))
	return {
		attendance: visible?.name === event.name ? visible.entries : [],
		unknownStudentIds: studentIds.filter((id) => !known.has(id)),
	}
}
