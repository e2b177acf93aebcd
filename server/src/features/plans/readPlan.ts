import { and, eq, type SQL } from "drizzle-orm"
import { floorPlans, floors } from "../../db/schema/places"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { keptBy } from "../directory/queries"

export interface FloorAddress {
	schoolId: string
	floorId: string
}

export function isFloor({ schoolId, floorId }: FloorAddress): SQL | undefined {
	return and(keptBy(floors, schoolId), eq(floors.id, floorId))
}

export async function readPlan({ db }: Deps, actor: Actor, address: FloorAddress): Promise<Buffer> {
	authorise(actor, "viewSchool", address.schoolId)
	const plans = await db
		.select({ image: floorPlans.image })
		.from(floorPlans)
		.innerJoin(floors, eq(floors.id, floorPlans.floorId))
		.where(isFloor(address))
	return found(plans).image
}
