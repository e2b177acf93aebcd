import { isUpcoming, reminderKey, reminderNotice, reminderTime } from "@musterbell/core/rules/drillReminder"
import type { Device } from "../services/device"
import { rememberedKeys } from "../services/rememberedKeys"
import type { BaseStores } from "./base"
import { type Drills, startDrills } from "./drills"
import type { WarningStores } from "./warnings"

// iOS keeps no more than this many notifications waiting.
const MOST_SCHEDULED = 64

/** Keeps one reminder scheduled on the device for each drill ahead, and none while a real alert is in force. */
export function startDrillReminders(
	base: BaseStores & Pick<WarningStores, "notices">,
	{ push }: Pick<Device, "push">,
): { drills: Drills } {
	const { user, live, directory, notices } = base
	const drills = startDrills(base)
	const fired = rememberedKeys(base.storage, `musterbell.reminded.${user.id}`)
	const schoolId = user.schoolId ?? ""
	let scheduling = fired.loaded
	let signedOut = false

	function inRealAlert({ schools } = live.getState()): boolean {
		return schools[schoolId]?.alert?.isDrill === false
	}

	async function schedule(): Promise<void> {
		const known = signedOut || inRealAlert() ? [] : drills.getState().drills
		if (!known) return
		const ahead = known.filter((drill) => isUpcoming(drill, Date.now())).slice(0, MOST_SCHEDULED)
		const wanted = new Set(ahead.map(reminderKey))
		for (const key of await push.scheduledKeys()) if (!wanted.has(key)) await push.cancel(key)

		const timeZone = directory.getState().schools[schoolId]?.school.timeZone
		if (!timeZone) return
		fired.add(...(await push.soundedKeys()).filter((key) => wanted.has(key)))
		for (const drill of ahead) {
			if (!fired.has(reminderKey(drill))) await push.schedule(reminderTime(drill), reminderNotice(drill, timeZone))
		}
	}

	/** One pass at a time. One that fails is made up for when the list is next fetched. */
	function reschedule(): void {
		scheduling = scheduling.then(schedule).catch(() => {})
	}

	function dismissForRunDrills(): void {
		const run = drills.getState().drills?.filter(({ alertId }) => alertId) ?? []
		for (const key of run.map(reminderKey)) if (fired.has(key)) notices.dismiss(key)
	}

	drills.subscribe(reschedule)
	drills.subscribe(dismissForRunDrills)
	directory.subscribe(reschedule)
	live.subscribe((now, before) => inRealAlert(now) !== inRealAlert(before) && reschedule())
	base.onStop(push.onReceive(({ kind, key }) => kind === "drillReminder" && fired.add(key)))
	base.onStop(() => {
		signedOut = true
		reschedule()
	})
	return { drills }
}
