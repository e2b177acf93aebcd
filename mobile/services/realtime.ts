import type { Acknowledgement, LiveEvent } from "@musterbell/core/contract/events"

export interface RealtimeListener {
	/** Events sent while there was no link are gone, so this is the moment to refetch. */
	onConnect(): void
	/** The server was heard from. A phone that sleeps learns only on waking that its link died, so this dates the loss. */
	onHeartbeat(): void
	/** The link dropped, or an attempt to make it failed. More attempts follow. */
	onDisconnect(): void
	/** The session is over. No more attempts follow. */
	onExpired(): void
	onEvent(event: LiveEvent): void
}

export interface RealtimeLink {
	/** Dropped while there is no link. */
	acknowledge(acknowledgement: Acknowledgement): void
	/** Tries now, instead of waiting for the next attempt. */
	reconnect(): void
	close(): void
}

export interface Realtime {
	open(token: string, listener: RealtimeListener): RealtimeLink
}
