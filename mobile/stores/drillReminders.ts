import type { Drill } from "@musterbell/core/model/drill"
import { isUpcoming, reminderKey, reminderNotice, reminderTime } from "@musterbell/core/rules/drillReminder"
import type { Device } from "../services/device"
import { rememberedKeys } from "../services/rememberedKeys"
import type { BaseStores } from "./base"
import type { Drills } from "./drills"
import type { WarningStores } from "./warnings"

// iOS keeps no more than this many notifications waiting.
const MOST_SCHEDULED = 64

/** Keeps one reminder scheduled on the device for each drill ahead, and none while a real alert is in force. */
export function startDrillReminders(
	base: BaseStores & Pick<WarningStores, "notices"> & { drills: Drills },
	{ push }: Pick<Device, "push">,
): void {
	const { user, live, directory, drills, notices } = base
	const fired = rememberedKeys(base.storage, `musterbell.reminded.${user.id}`)
	const schoolId = user.schoolId ?? ""
	let scheduling = fired.loaded
	let signedOut = false

	function inRealAlert({ schools } = live.getState()): boolean {
		return schools[schoolId]?.alert?.isDrill === false
	}

	/** Undefined until the drills are known: what an earlier run scheduled then stays. */
	function toRemindOf(): Drill[] | undefined {
		const known = signedOut || inRealAlert() ? [] : drills.getState().drills
		return known
			?.filter((drill) => isUpcoming(drill, Date.now()) && !fired.has(reminderKey(drill)))
			.slice(0, MOST_SCHEDULED)
	}

	/** An app that has just been opened may be about to hear of a real alert, so it asks before it chimes. */
	async function mayFireAtOnce(): Promise<boolean> {
		return (await live.refresh(schoolId)) && !inRealAlert() && !signedOut
	}

	async function schedule(): Promise<void> {
		fired.add(...(await push.soundedKeys()))
		const wanted = toRemindOf()
		if (!wanted) return
		const keys = new Set(wanted.map(reminderKey))
		for (const key of await push.scheduledKeys()) if (!keys.has(key)) await push.cancel(key)

		const timeZone = directory.getState().schools[schoolId]?.school.timeZone
		if (!timeZone) return
		for (const drill of wanted) {
			const at = reminderTime(drill)
			if (at > new Date() || (await mayFireAtOnce())) await push.schedule(at, reminderNotice(drill, timeZone))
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
	base.onStop(
		push.onReceive(({ kind, key }) => {
			if (kind !== "drillReminder") return
			// If this is the server's copy, the device's own is no longer needed.
			fired.add(key)
			reschedule()
		}),
	)
	base.onStop(() => {
		signedOut = true
		reschedule()
	})
}
