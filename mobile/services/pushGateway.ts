import type { Notice } from "@musterbell/core/model/notice"

export type PushPermission = "granted" | "denied" | "undecided" | "unavailable"

/** `tapped` is false for a push that arrived while the app was open. */
export type PushHandler = (notice: Notice, how: { tapped: boolean }) => void

export interface PushGateway {
	/** The device's own token if it has one and the server has a relay to use it, and otherwise a `local:` id. */
	register(server: { hasRelay: boolean }): Promise<string>
	/** Returns the way to stop listening. */
	onReceive(handler: PushHandler): () => void
	/** Replaces whatever was scheduled under the same key. A moment that has passed means now. */
	schedule(at: Date, notice: Notice): Promise<void>
	cancel(key: string): Promise<void>
	scheduledKeys(): Promise<string[]>
	/** The notices that the system itself sounded while the app was away, as far as it remembers. */
	soundedKeys(): Promise<string[]>
	permission(): Promise<PushPermission>
	requestPermission(): Promise<PushPermission>
}
