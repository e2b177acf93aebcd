import type { LiveEvent } from "@musterbell/core/contract/events"
import type { Role } from "@musterbell/core/model/user"
import { createAdapter } from "@socket.io/postgres-adapter"
import type pg from "pg"
import { type DefaultEventsMap, Server, type Socket } from "socket.io"
import type { Actor } from "../features/auth/authenticate"
import type { Log } from "../log"

/** What one server process tells the others. */
interface PeerEvents {
	event(event: LiveEvent): void
	recheckAccess(userIds: string[]): void
}

export type SocketUser = Pick<Actor, "id" | "sessionId" | "role" | "schoolIds">
export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, PeerEvents, SocketUser>
export type DeviceSocket = Socket<DefaultEventsMap, DefaultEventsMap, PeerEvents, SocketUser>

export const roleRoom = (schoolId: string, role: Role): string => `${role}:${schoolId}`
export const userRoom = (userId: string): string => `user:${userId}`

export function createSocketServer(eventPool: pg.Pool, log: Log): SocketServer {
	return new Server({
		serveClient: false,
		// A link that goes silent is noticed at both ends within the sum of these.
		pingInterval: 5000,
		pingTimeout: 7000,
		maxHttpBufferSize: 10_000,
		adapter: createAdapter(eventPool, {
			payloadThreshold: 7000,
			heartbeatInterval: 1000,
			heartbeatTimeout: 3000,
			errorHandler: (error) => log.warn({ error }, "Could not reach the other server processes"),
		}),
	})
}
