import type { LiveEvent } from "@musterbell/core/contract/events"
import { eventVisibleTo, ownerOf } from "@musterbell/core/live/visibleTo"
import { roles } from "@musterbell/core/model/user"
import { roleRoom, type SocketServer, userRoom } from "./socketServer"

/** Sends each of this process's sockets, once, as much of the event as its user may see. */
export function emitToViewers(io: SocketServer, event: LiveEvent): void {
	const views = roles.map((role) => ({ room: roleRoom(event.schoolId, role), view: eventVisibleTo({ role }, event) }))
	const owner = ownerOf(event)
	if (owner) views.unshift({ room: userRoom(owner), view: eventVisibleTo({ id: owner, role: "staff" }, event) })

	// Never empty, which would mean everyone: the office sees every event whole.
	const served = views.filter(({ view }) => view === event).map(({ room }) => room)
	io.local.to(served).emit(event.name, event)

	for (const { room, view } of views) {
		if (!view || view === event) continue
		io.local.to(room).except(served).emit(event.name, view)
		served.push(room)
	}
}
