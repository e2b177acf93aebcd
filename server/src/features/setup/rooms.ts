import { roomBody } from "@musterbell/core/contract/setup"
import type { Room } from "@musterbell/core/model/room"
import { and } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { floors, rooms } from "../../db/schema/places"
import { classes } from "../../db/schema/roster"
import { users } from "../../db/schema/users"
import { found, invalid } from "../../http/refusal"
import { roomFields } from "../directory/fields"
import { keptBy, listRooms } from "../directory/queries"
import type { Change } from "./changeSetup"
import { readFloor } from "./floors"
import { checkKept, type Draft, inUse, isNamed, keptAmong, store } from "./queries"
import type { RecordKind } from "./recordRoutes"

async function readRoom({ tx, schoolId }: Change, id: string): Promise<Room> {
	return found(
		await tx
			.select(roomFields)
			.from(rooms)
			.where(keptAmong(rooms, schoolId, [id])),
	)
}

async function checkOutline(change: Change, { floorId, polygon }: Pick<Room, "floorId" | "polygon">): Promise<void> {
	if (polygon.length === 0) return
	if (!floorId) throw invalid({ floorId: "A room needs a floor before it can be drawn." })
	const { width, height } = await readFloor(change, floorId)
	if (polygon.some(({ x, y }) => x < 0 || y < 0 || x > width || y > height)) {
		throw invalid({ polygon: "Every corner must be inside the picture." })
	}
}

async function saveRoom(change: Change, draft: Draft<Room>): Promise<void> {
	const { sent, before } = draft
	const { tx, schoolId } = change
	const room = roomBody.parse({ ...before, ...sent })
	// An outline means nothing on another floor's picture.
	if (room.floorId !== before?.floorId && !("polygon" in sent)) room.polygon = []

	await checkKept(change, "floorId", floors, room.floorId)
	await checkOutline(change, room)
	const namesakes = and(keptBy(rooms, schoolId), isNamed(rooms, room.name, before?.id))
	if (room.name !== before?.name && (await tx.$count(rooms, namesakes)) > 0) {
		throw inUse("name", "Another room has this name. An alert names its room, so each needs its own.")
	}
	await store(change, rooms, draft, room)
}

/** The people and classes that had one of these rooms are left with none. */
export async function archiveRooms(tx: Db, schoolId: string, ids: string[], at: string): Promise<void> {
	await tx
		.update(rooms)
		.set({ archivedAt: at })
		.where(keptAmong(rooms, schoolId, ids))
	await tx
		.update(classes)
		.set({ roomId: null })
		.where(and(keptBy(classes, schoolId), isAnyOf(classes.roomId, ids)))
	await tx
		.update(users)
		.set({ homeRoomId: null })
		.where(and(keptBy(users, schoolId), isAnyOf(users.homeRoomId, ids)))
	await tx
		.update(users)
		.set({ chosenRoomId: null, chosenRoomUntil: null })
		.where(and(keptBy(users, schoolId), isAnyOf(users.chosenRoomId, ids)))
}

export const roomRecords: RecordKind<Room> = {
	table: rooms,
	inDirectory: true,
	list: listRooms,
	read: readRoom,
	save: saveRoom,
	archive: archiveRooms,
}
