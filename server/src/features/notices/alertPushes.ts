import type { Alert } from "@musterbell/core/model/alert"
import { roles } from "@musterbell/core/model/user"
import { alertNotice } from "@musterbell/core/rules/notices"
import { readAlert } from "../alerts/queries"
import { listDevices, pushErrand } from "./devices"
import type { Errand, ListErrands, TimedDeps } from "./errand"
import { firstActs, listChased } from "./unreached"

async function pushToAll(deps: TimedDeps, alert: Alert, isQuietFor: (userId: string) => boolean): Promise<Errand[]> {
	const devices = await listDevices(deps, alert.schoolId, roles)
	return devices.map((device) => {
		const notice = alertNotice(alert, device.role)
		return pushErrand(deps, device, isQuietFor(device.userId) ? { ...notice, tone: null } : notice, alert)
	})
}

export const alertPush: ListErrands = async (deps, { subjectId, attempt }) => {
	const alert = await readAlert(deps.db, subjectId)
	if (alert.status === "ended") return []
	// A relay that comes back minutes later must not set off the phone of someone who has replied and is hiding.
	const acted = attempt > 1 ? await firstActs(deps.db, alert) : new Map()
	return pushToAll(deps, alert, (userId) => acted.has(userId))
}

export const chasePush: ListErrands = async (deps, { subjectId }) => {
	const alert = await readAlert(deps.db, subjectId)
	const chased = new Set((await listChased(deps, alert)).map(({ id }) => id))
	const devices = await listDevices(deps, alert.schoolId, roles)
	return devices
		.filter(({ userId }) => chased.has(userId))
		.map((device) => pushErrand(deps, device, alertNotice(alert, device.role), alert))
}

export const endPush: ListErrands = async (deps, { subjectId }) =>
	pushToAll(deps, await readAlert(deps.db, subjectId), () => false)
