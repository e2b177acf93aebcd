import type { SheetAnswer, SheetBody } from "@musterbell/core/contract/attendance"
import { entriesVisibleTo } from "@musterbell/core/live/visibleTo"
import type { AttendanceEntry } from "@musterbell/core/model/attendance"
import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { readAlert } from "../alerts/queries"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { readAttendance } from "./queries"
import { storeSheet } from "./storeSheet"

export async function sendSheet(deps: Deps, actor: Actor, alertId: string, sheet: SheetBody): Promise<SheetAnswer> {
	const { db, lanes, live, receipts, clock } = deps
	const alert = await readAlert(db, alertId)
	authorise(actor, "respond", alert.schoolId)
	const studentIds = [...new Set(sheet.marks.map((mark) => mark.studentId))]

	async function store(): Promise<AttendanceEntry[]> {
		await lanes.giveWay()
		await storeSheet(db, sheet, { alert, actor, at: clock.now().toISOString() })
		await lanes.giveWay()
		// Read after the commit: of two sheets at once, the later then sees both, and its entries have the higher version.
		return readAttendance(db, alert.incidentId, studentIds)
	}

	const reportsMissing = sheet.marks.some((mark) => mark.status === "missing")
	const entries = await (reportsMissing ? store() : lanes.slow(store))
	if (entries.length === 0) throw new Refusal(404, "notFound", "None of these students is on the school's roster.")

	// A replay is published too, since the server that stored it may have died before it could tell anyone.
	live.publish({ name: "attendance:marked", schoolId: alert.schoolId, markedBy: actor.id, entries })
	receipts.acted(actor, alert)

	const known = new Set(entries.map((entry) => entry.studentId))
	return { attendance: entriesVisibleTo(actor, entries), unknownStudentIds: studentIds.filter((id) => !known.has(id)) }
}
