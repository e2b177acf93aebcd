import { randomUUID } from "node:crypto"
import { newDrillBody } from "@musterbell/core/contract/drills"
import type { Drill } from "@musterbell/core/model/drill"
import { drills } from "../../db/schema/drills"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { editDrill } from "./editDrill"
import { readDrill } from "./queries"

export async function scheduleDrill(deps: Deps, actor: Actor, schoolId: string, body: unknown): Promise<Drill> {
	authorise(actor, "manageSchool", schoolId)
	const { draftId: drillId = randomUUID(), ...drill } = newDrillBody(deps.clock.now()).parse(body)
	const [added] = await deps.db
		.insert(drills)
		.values({ ...drill, id: drillId, schoolId, createdBy: actor.id })
		.onConflictDoNothing()
		.returning()
	// The form may have been changed between a lost answer and the second try.
	if (!added) return editDrill(deps, actor, schoolId, drillId, drill)

	deps.live.publish({ name: "drill:changed", schoolId, drillId })
	return readDrill(deps.db, drillId)
}
