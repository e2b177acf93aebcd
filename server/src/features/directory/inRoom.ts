import { and, eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { rooms } from "../../db/schema/places"
import type { Actor } from "../auth/authenticate"

/**
 * The person, placed in the room that they name, or null if that is no room of the school's.
 * An archived room will do: a device may have chosen it from its own copy, and the name still says where.
 */
export async function inRoom(db: Db, actor: Actor, schoolId: string, roomId = actor.roomId): Promise<Actor | null> {
	if (!roomId) return null
	if (roomId === actor.roomId) return actor
	const [room] = await db
		.select({ name: rooms.name })
		.from(rooms)
		.where(and(eq(rooms.id, roomId), eq(rooms.schoolId, schoolId)))
	return room ? { ...actor, roomId, roomName: room.name } : null
}

export function inNoRoom(actor: Actor): Actor {
	return { ...actor, roomId: null, roomName: null }
}
