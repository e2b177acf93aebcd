import type { LiveEvent } from "@musterbell/core/contract/events"
import { io, type Socket } from "socket.io-client"
import type { Realtime, RealtimeLink, RealtimeListener } from "./realtime"

const FIRST_RETRY_MS = 250
const LONGEST_RETRY_MS = 1000
const ATTEMPT_MS = 4000

export function createSocket(serverUrl: string): Socket {
	return io(serverUrl, {
		autoConnect: false,
		forceNew: true,
		transports: ["websocket", "polling"],
		tryAllTransports: true,
		reconnectionDelay: FIRST_RETRY_MS,
		reconnectionDelayMax: LONGEST_RETRY_MS,
		timeout: ATTEMPT_MS,
	})
}

export function socketRealtime(socket: Socket): Realtime {
	return { open: (token, listener) => openLink(socket, token, listener) }
}

function openLink(socket: Socket, token: string, listener: RealtimeListener): RealtimeLink {
	let retry: ReturnType<typeof setTimeout> | undefined

	function handleDisconnect(): void {
		listener.onDisconnect()
		clearTimeout(retry)
		// Socket.IO gives up when the server refuses or ends the link. A phone that must sound cannot.
		if (!socket.active) retry = setTimeout(() => socket.connect(), FIRST_RETRY_MS + Math.random() * LONGEST_RETRY_MS)
	}

	function handleRefusal(error: Error & { data?: { status?: number } }): void {
		if (error.data?.status === 401) listener.onExpired()
		else handleDisconnect()
	}

	function handleEvent(name: string, event?: LiveEvent): void {
		if (event?.name === name) listener.onEvent(event)
	}

	// A browser cannot set a WebSocket's headers, so the token goes both ways.
	socket.auth = { token }
	socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` }
	socket.on("connect", listener.onConnect).on("disconnect", handleDisconnect).on("connect_error", handleRefusal)
	socket.io.on("ping", listener.onHeartbeat)
	socket.onAny(handleEvent).connect()

	return {
		acknowledge(acknowledgement) {
			if (socket.connected) socket.emit("delivery:ack", acknowledgement)
		},
		reconnect() {
			if (socket.connected) return
			clearTimeout(retry)
			socket.disconnect().connect()
		},
		close() {
			clearTimeout(retry)
			socket.off("connect", listener.onConnect).off("disconnect", handleDisconnect).off("connect_error", handleRefusal)
			socket.io.off("ping", listener.onHeartbeat)
			socket.offAny(handleEvent).disconnect()
		},
	}
}
