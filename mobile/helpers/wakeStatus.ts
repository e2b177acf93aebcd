import { isLocalToken } from "@musterbell/core/model/notice"
import type { Me } from "@musterbell/core/model/user"
import type { Device } from "../services/device"
import type { PushPermission } from "../services/pushGateway"

export interface WakeStatus {
	canWake: boolean
	line: string
	advice: string
}

type Facts = Pick<Me, "hasPushRelay" | "pushToken"> & { kind: Device["kind"]; permission: PushPermission | null }

function onlyWhileOpen(advice: string): WakeStatus {
	return { canWake: false, line: "Sounds only while open", advice }
}

/** Whether an alert can wake this device while the app is closed. It says yes only when every link is there. */
export function wakeStatus({ kind, hasPushRelay, pushToken, permission }: Facts): WakeStatus {
	if (kind === "browser") return onlyWhileOpen("A closed page cannot be woken. Keep this one open, with the volume up.")
	if (!hasPushRelay) return onlyWhileOpen("Your district has not set up push, so an alert cannot wake a closed app.")
	if (permission !== "granted") return onlyWhileOpen("Turn on notifications, so that an alert can wake this phone.")
	if (!pushToken || isLocalToken(pushToken)) {
		return onlyWhileOpen("This phone is not registered for push yet. If that lasts, tell your office.")
	}
	return {
		canWake: true,
		line: "Can be woken while closed",
		advice: "Silent mode or Do Not Disturb may still mute an alert while the app is closed.",
	}
}
