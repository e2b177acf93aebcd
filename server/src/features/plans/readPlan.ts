import { eq } from "drizzle-orm"
import { floorPlans, floors } from "../../db/schema/places"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { keptAmong } from "../setup/queries"

export interface FloorAddress {
	schoolId: string
	floorId: string
}

export async function readPlan({ db }: Deps, actor: Actor, { schoolId, floorId }: FloorAddress): Promise<Buffer> {
	authorise(actor, "viewSchool", schoolId)
	const plans = await db
		.select({ image: floorPlans.image })
		.from(floorPlans)
		.innerJoin(floors, eq(floors.id, floorPlans.floorId))
		.where(keptAmong(floors, schoolId, [floorId]))
	return found(plans).image
}
