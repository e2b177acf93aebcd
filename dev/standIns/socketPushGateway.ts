import type { Notice } from "@musterbell/core/model/notice"
import type { PushGateway } from "@musterbell/mobile/services/pushGateway"
import type { createSocket } from "@musterbell/mobile/services/socketRealtime"

/** Stands in for a push service: what `socketPushSender` sends is fired as one of the device's own notifications. */
export function socketPushGateway(socket: ReturnType<typeof createSocket>, system: PushGateway): PushGateway {
	socket.on("push", (notice: Notice) => void system.schedule(new Date(), notice))
	return { ...system, register: () => system.register({ hasRelay: false }) }
}
