import type { Alert } from "@musterbell/core/model/alert"
import type { Notice } from "@musterbell/core/model/notice"
import { alertKey, alertNotice, soundsFor } from "@musterbell/core/rules/notices"
import { within } from "../helpers/within"
import type { Device } from "../services/device"
import { rememberedKeys } from "../services/rememberedKeys"
import type { AlarmStore } from "./alarm"
import type { BaseStores } from "./base"
import { confirmedSchools } from "./confirmedSchools"

// Past this, sounding twice is better than sounding late.
const MEMORY_TIMEOUT_MS = 500

export interface AlarmTrigger {
	/** True if this device had not heard of the alert before. */
	soundOnce(notice: Notice): boolean
	markSounded(key: string): void
}

/** Sounds each alert once on this device, however often and by whatever road it arrives, and stops it at its end. */
export function startAlarmTrigger(
	base: BaseStores,
	device: Pick<Device, "sounds" | "push">,
	alarm: AlarmStore,
): AlarmTrigger {
	const { live, session, user } = base
	const sounded = rememberedKeys(base.storage, "musterbell.sounded")
	const handedOver = new Set<string>()

	function unsounded(): Alert[] {
		return confirmedSchools(live).flatMap(({ alert }) => (alert && !sounded.has(alertKey(alert)) ? alert : []))
	}

	function soundOnce(notice: Notice): boolean {
		if (sounded.has(notice.key)) return false
		sounded.add(notice.key)
		alarm.sound(notice)
		return true
	}

	/** An iPhone that was just put away still acknowledges, and so counts as reached, but may play nothing itself. */
	function handToSystem(alert: Alert): void {
		if (handedOver.has(alert.id) || !soundsFor(alert, user) || session.getState().user?.hasPushRelay) return
		handedOver.add(alert.id)
		device.push.schedule(new Date(), alertNotice(alert, user.role)).catch(() => {})
	}

	async function soundNewAlerts(): Promise<void> {
		if (unsounded().length === 0) return
		if (!device.sounds.canPlayNow()) return unsounded().forEach(handToSystem)
		const bySystem = device.push.soundedKeys().then((keys) => sounded.add(...keys))
		await within<unknown>(MEMORY_TIMEOUT_MS, Promise.allSettled([sounded.loaded, bySystem]), null)

		for (const alert of unsounded()) {
			if (soundsFor(alert, user)) soundOnce(alertNotice(alert, user.role))
			else sounded.add(alertKey(alert))
		}
	}

	base.onStop(
		live.subscribe((now, before) => {
			for (const { alert } of Object.values(before.schools)) {
				if (!alert || now.schools[alert.schoolId]?.alert?.id === alert.id) continue
				sounded.add(alertKey(alert))
				alarm.withdraw(alertKey(alert))
			}
			void soundNewAlerts()
		}),
	)
	return { soundOnce, markSounded: sounded.add }
}
