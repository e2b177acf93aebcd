import { getRandomValues } from "expo-crypto"
import type { Unsubscribe } from "./device"

export interface PushPayload {
	id: string
	title: string
	body: string
}

export type PushPermission = "granted" | "denied" | "undecided" | "unavailable"

/** `tapped` is false for a push that arrived while the app was open. */
export type PushHandler = (payload: PushPayload, how: { tapped: boolean }) => void

export interface PushGateway {
	/** The device's own token if the server has a relay to use it, and otherwise a `local:` id. */
	register(server: { hasRelay: boolean }): Promise<string>
	onReceive(handler: PushHandler): Unsubscribe
	/** Replaces whatever was scheduled under the same id. A moment that has passed means now. */
	schedule(at: Date, payload: PushPayload): Promise<void>
	cancel(id: string): Promise<void>
	scheduledIds(): Promise<string[]>
	permission(): Promise<PushPermission>
	requestPermission(): Promise<PushPermission>
}

/** Says that the person has a device, and is never handed to a relay. */
export function localPushToken(): string {
	return `local:${getRandomValues(new Uint32Array(4)).join("-")}`
}
