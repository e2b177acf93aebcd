import type { Acknowledgement, LiveEvent } from "@musterbell/core/contract/events"
import type { RealtimeListener } from "@musterbell/mobile/services/realtime"

/** A realtime link that connects, drops and replays events when the test says so. */
export function fixtureRealtime() {
	const acknowledged: Acknowledgement[] = []
	let app: RealtimeListener | undefined

	return {
		acknowledged,
		connect: () => app?.onConnect(),
		drop: () => app?.onDisconnect(),
		replay: (...events: LiveEvent[]) => events.forEach((event) => app?.onEvent(event)),
		open(_token: string, listener: RealtimeListener) {
			app = listener
			return {
				acknowledge: (acknowledgement: Acknowledgement) => void acknowledged.push(acknowledgement),
				reconnect() {},
				close: () => void (app = undefined),
			}
		},
	}
}
