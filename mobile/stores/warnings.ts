import type { Device } from "../services/device"
import { type AlarmStore, createAlarm } from "./alarm"
import { startAlarmTrigger } from "./alarmTrigger"
import type { BaseStores } from "./base"
import { type NoticesStore, startNotices } from "./notices"
import { startPushReceiver } from "./pushReceiver"
import { type PushStore, startPushRegistration } from "./pushRegistration"

export interface WarningStores {
	alarm: AlarmStore
	notices: NoticesStore
	push: PushStore
}

/** Everything that gets a person's attention. It runs outside React, so a screen that breaks cannot stop it. */
export function startWarnings(
	base: BaseStores,
	device: Pick<Device, "kind" | "sounds" | "speech" | "push" | "isHandheld">,
): WarningStores {
	const alarm = createAlarm(device)
	const notices = startNotices(base, device, alarm)
	startPushReceiver(base, device.push, startAlarmTrigger(base, device, alarm), notices)
	base.onStop(alarm.silence)
	return { alarm, notices, push: startPushRegistration(base, device) }
}
