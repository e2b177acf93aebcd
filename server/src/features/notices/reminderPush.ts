import { schoolRoles } from "@musterbell/core/model/user"
import { reminderNotice } from "@musterbell/core/rules/drillReminder"
import { readSchool } from "../directory/queries"
import { readDrill } from "../drills/queries"
import { listDevices, pushErrand } from "./devices"
import type { ListErrands } from "./errand"

/** Devices schedule the reminder themselves. This is for those that have not heard of the drill. */
export const reminderPush: ListErrands = async (deps, { subjectId, version }) => {
	const drill = await readDrill(deps.db, subjectId)
	if (drill.version !== version) return []
	const notice = reminderNotice(drill, (await readSchool(deps.db, drill.schoolId)).timeZone)
	const devices = await listDevices(deps, drill.schoolId, schoolRoles)
	return devices.map((device) => pushErrand(deps, device, notice, { isDrill: true }))
}
