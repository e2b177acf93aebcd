import { newDrillBody } from "@musterbell/core/contract/drills"
import type { Drill } from "@musterbell/core/model/drill"
import { drills } from "../../db/schema/drills"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { readDrill } from "./queries"

export async function scheduleDrill(
	{ db, live, clock }: Deps,
	actor: Actor,
	schoolId: string,
	body: unknown,
): Promise<Drill> {
	authorise(actor, "manageSchool", schoolId)
	const drill = { ...newDrillBody(clock.now()).parse(body), schoolId, createdBy: actor.id }
	const { drillId } = found(await db.insert(drills).values(drill).returning({ drillId: drills.id }))
	live.publish({ name: "drill:changed", schoolId, drillId })
	return readDrill(db, drillId)
}
