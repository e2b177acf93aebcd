import { floorBody } from "@musterbell/core/contract/setup"
import type { Floor } from "@musterbell/core/model/floor"
import { and, eq, inArray } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { floorPlans, floors, rooms } from "../../db/schema/places"
import { found, invalid } from "../../http/refusal"
import { floorFields, roomFields } from "../directory/fields"
import { keptBy, listFloors } from "../directory/queries"
import type { Change } from "./changeSetup"
import { type Draft, keptAmong, store } from "./queries"
import type { RecordKind } from "./recordRoutes"

export async function readFloor({ tx, schoolId }: Change, id: string): Promise<Floor> {
	return found(
		await tx
			.select(floorFields)
			.from(floors)
			.where(keptAmong(floors, schoolId, [id])),
	)
}

/** Each room keeps its place on a floor that changes size. */
export async function stretchRooms(
	tx: Db,
	floor: Floor,
	{ width, height }: Pick<Floor, "width" | "height">,
): Promise<void> {
	const onFloor = and(keptBy(rooms, floor.schoolId), eq(rooms.floorId, floor.id))
	const [across, down] = [width / floor.width, height / floor.height]
	for (const room of await tx.select(roomFields).from(rooms).where(onFloor)) {
		// Rounding must not push a corner that was on the edge over it.
		const polygon = room.polygon.map(({ x, y }) => ({ x: Math.min(x * across, width), y: Math.min(y * down, height) }))
		await tx.update(rooms).set({ polygon }).where(eq(rooms.id, room.id))
	}
}

async function saveFloor(change: Change, draft: Draft<Floor>): Promise<void> {
	const { sent, before } = draft
	const floor = floorBody.parse({ ...before, ...sent })
	if (before && (floor.width !== before.width || floor.height !== before.height)) {
		if (before.planImageUrl)
			throw invalid({ width: "This floor has the size of its plan. Upload another to change it." })
		await stretchRooms(change.tx, before, { ...before, ...floor })
	}
	await store(change, floors, draft, floor)
}

/** Their rooms stay, with no floor and no outline. */
async function archiveFloors(tx: Db, schoolId: string, ids: string[], at: string): Promise<void> {
	const leaving = keptAmong(floors, schoolId, ids)
	await tx
		.delete(floorPlans)
		.where(inArray(floorPlans.floorId, tx.select({ id: floors.id }).from(floors).where(leaving)))
	await tx.update(floors).set({ archivedAt: at, planImageUrl: null }).where(leaving)
	await tx
		.update(rooms)
		.set({ floorId: null, polygon: [] })
		.where(and(keptBy(rooms, schoolId), isAnyOf(rooms.floorId, ids)))
}

export const floorRecords: RecordKind<Floor> = {
	table: floors,
	inDirectory: true,
	list: listFloors,
	read: readFloor,
	save: saveFloor,
	archive: archiveFloors,
}
