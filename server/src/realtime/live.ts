import type { LiveEvent } from "@musterbell/core/contract/events"
import type { Alert } from "@musterbell/core/model/alert"
import type { Deps } from "../deps"
import { dropRevoked } from "./dropRevoked"
import { emitToViewers } from "./emitToViewers"
import type { SocketServer } from "./socketServer"

export interface Live {
	/** Call after the commit. The event goes to everyone who may see it, on every server process. */
	publish(event: LiveEvent): void
	/** Sends an event to this process's sockets alone. */
	deliver(event: LiveEvent): void
	/** Hears what this process publishes, after its sockets have. */
	onPublish(listener: (event: LiveEvent) => void): void
	/** The last that this process has heard of a school's alert. */
	latest(schoolId: string): { seq: number; alert: Alert } | undefined
	/** Call after changing these people's role, account or sessions. */
	recheckAccess(userIds: string[]): Promise<void>
}

export function createLive(io: SocketServer, deps: Pick<Deps, "db" | "clock" | "log">): Live {
	const latest = new Map<string, { seq: number; alert: Alert }>()
	const listeners: ((event: LiveEvent) => void)[] = []

	function deliver(event: LiveEvent): void {
		if ("seq" in event && event.seq > (latest.get(event.schoolId)?.seq ?? 0)) {
			latest.set(event.schoolId, { seq: event.seq, alert: event.alert })
		}
		emitToViewers(io, event)
	}

	/** Not a broadcast through the adapter, which would wait for PostgreSQL before it reached our own sockets. */
	function publish(event: LiveEvent): void {
		// An alert goes to the other processes first, so that all fan it out at once. The pool writes on the next tick.
		const isAlert = "seq" in event
		if (isAlert) io.serverSideEmit("event", event)
		process.nextTick(() => {
			deliver(event)
			if (!isAlert) io.serverSideEmit("event", event)
			for (const listener of listeners) listener(event)
		})
	}

	io.on("event", deliver)
	io.on("recheckAccess", (userIds) => void dropRevoked(io, deps, userIds))

	return {
		deliver,
		publish,
		onPublish: (listener) => listeners.push(listener),
		latest: (schoolId) => latest.get(schoolId),
		recheckAccess(userIds) {
			io.serverSideEmit("recheckAccess", userIds)
			return dropRevoked(io, deps, userIds)
		},
	}
}
