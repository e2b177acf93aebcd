import { drills } from "../../db/schema/drills"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { isDrillOf } from "./queries"

/** It is archived, since an alert may refer to it. */
export async function deleteDrill(
	{ db, live, clock }: Deps,
	actor: Actor,
	schoolId: string,
	drillId: string,
): Promise<void> {
	authorise(actor, "manageSchool", schoolId)
	const archivedAt = clock.now().toISOString()
	found(await db.update(drills).set({ archivedAt }).where(isDrillOf(schoolId, drillId)).returning())
	live.publish({ name: "drill:changed", schoolId, drillId })
}
