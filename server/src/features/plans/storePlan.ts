import { createHash } from "node:crypto"
import type { Floor } from "@musterbell/core/model/floor"
import { and, eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { floorPlans, floors, rooms } from "../../db/schema/places"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { floorFields, roomFields } from "../directory/fields"
import { keptBy, raiseDirectoryVersion } from "../directory/queries"
import { changeSetup } from "../setup/changeSetup"
import { preparePicture, type Picture } from "./preparePicture"
import { isFloor, type FloorAddress } from "./readPlan"

/** The upload is received only once the person is known to be allowed. */
export async function storePlan(
	deps: Deps,
	actor: Actor,
	{ schoolId, floorId }: FloorAddress,
	receive: () => Promise<Buffer>,
): Promise<Floor> {
	authorise(actor, "manageSchool", schoolId)
	const picture = await preparePicture(await receive())
	const { image, width, height } = picture
	const version = createHash("sha256").update(image).digest("hex").slice(0, 12)
	const plan = { width, height, planImageUrl: `/schools/${schoolId}/floors/${floorId}/plan?v=${version}` }

	return changeSetup(deps, actor, schoolId, async ({ tx }) => {
		const floor = found(await tx.select(floorFields).from(floors).where(isFloor({ schoolId, floorId })))
		await tx
			.insert(floorPlans)
			.values({ floorId, image })
			.onConflictDoUpdate({ target: floorPlans.floorId, set: { image } })
		await tx.update(floors).set(plan).where(eq(floors.id, floorId))
		await stretchRooms(tx, floor, picture)
		await raiseDirectoryVersion(tx, schoolId)
		return { ...floor, ...plan }
	})
}

/** Each room keeps its place on a picture of another size. */
async function stretchRooms(tx: Db, floor: Floor, { width, height }: Picture): Promise<void> {
	if (width === floor.width && height === floor.height) return
	const onFloor = and(keptBy(rooms, floor.schoolId), eq(rooms.floorId, floor.id))
	for (const room of await tx.select(roomFields).from(rooms).where(onFloor)) {
		const polygon = room.polygon.map(({ x, y }) => ({ x: (x * width) / floor.width, y: (y * height) / floor.height }))
		await tx.update(rooms).set({ polygon }).where(eq(rooms.id, room.id))
	}
}
