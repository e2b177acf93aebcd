import { floorBody, newFloorBody } from "@musterbell/core/contract/setup"
import type { Floor } from "@musterbell/core/model/floor"
import { and, inArray } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { floorPlans, floors, rooms } from "../../db/schema/places"
import { found } from "../../http/refusal"
import { floorFields } from "../directory/fields"
import { keptBy, listFloors } from "../directory/queries"
import type { Change } from "./changeSetup"
import { keptAmong, store } from "./queries"
import type { RecordKind } from "./recordRoutes"

export async function readFloor({ tx, schoolId }: Change, id: string): Promise<Floor> {
	return found(
		await tx
			.select(floorFields)
			.from(floors)
			.where(keptAmong(floors, schoolId, [id])),
	)
}

function saveFloor(change: Change, sent: object, before?: Floor): Promise<string> {
	const floor = before ? floorBody.parse({ ...before, ...sent }) : newFloorBody.parse(sent)
	return store(change, floors, floor, before)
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
	inDirectory: true,
	list: listFloors,
	read: readFloor,
	save: saveFloor,
	archive: archiveFloors,
}
