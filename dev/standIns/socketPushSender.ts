import type { PushSender } from "@musterbell/server/ports/pushSender"
import { type SocketServer, userRoom } from "@musterbell/server/realtime/socketServer"

interface SocketPushSender extends PushSender {
	/** The server takes its sender before it has sockets, so they are handed in afterwards. */
	attach(sockets: SocketServer): void
}

/** Stands in for a relay: each push goes down the user's socket, where `socketPushGateway` fires it. */
export function socketPushSender(): SocketPushSender {
	let io: SocketServer | undefined
	return {
		attach: (sockets) => void (io = sockets),
		async send({ userId, notice }) {
			if (!io) throw new Error("The server's sockets are not attached yet.")
			io.to(userRoom(userId)).emit("push", notice)
			return "accepted"
		},
	}
}
