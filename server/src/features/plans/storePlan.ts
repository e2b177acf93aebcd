import { createHash } from "node:crypto"
import type { Floor } from "@musterbell/core/model/floor"
import { eq } from "drizzle-orm"
import { floorPlans, floors } from "../../db/schema/places"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { raiseDirectoryVersion } from "../directory/queries"
import { changeSetup } from "../setup/changeSetup"
import { readFloor, stretchRooms } from "../setup/floors"
import { preparePicture } from "./preparePicture"
import type { FloorAddress } from "./readPlan"

/** The upload is received only once the person is known to be allowed. */
export async function storePlan(
	deps: Deps,
	actor: Actor,
	{ schoolId, floorId }: FloorAddress,
	receive: () => Promise<Buffer>,
): Promise<Floor> {
	authorise(actor, "manageSchool", schoolId)
	const { image, width, height } = await preparePicture(await receive())
	const version = createHash("sha256").update(image).digest("hex").slice(0, 12)
	const plan = { width, height, planImageUrl: `/schools/${schoolId}/floors/${floorId}/plan?v=${version}` }

	return changeSetup(deps, actor, schoolId, async (change) => {
		const { tx } = change
		const floor = await readFloor(change, floorId)
		await tx
			.insert(floorPlans)
			.values({ floorId, image })
			.onConflictDoUpdate({ target: floorPlans.floorId, set: { image } })
		await tx.update(floors).set(plan).where(eq(floors.id, floorId))
		await stretchRooms(tx, floor, plan)
		await raiseDirectoryVersion(tx, schoolId)
		return { ...floor, ...plan }
	})
}
