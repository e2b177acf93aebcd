import { isDeepStrictEqual } from "node:util"
import { drillChangesBody } from "@musterbell/core/contract/drills"
import type { Drill } from "@musterbell/core/model/drill"
import { drills } from "../../db/schema/drills"
import { transaction } from "../../db/transaction"
import type { Deps } from "../../deps"
import { found, Refusal } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { isDrillOf, readDrill } from "./queries"

export async function editDrill(
	{ db, live, clock }: Deps,
	actor: Actor,
	schoolId: string,
	drillId: string,
	body: unknown,
): Promise<Drill> {
	authorise(actor, "manageSchool", schoolId)
	const changes = drillChangesBody(clock.now()).parse(body)
	const isThisDrill = isDrillOf(schoolId, drillId)

	const hasChanged = await transaction(db, async (tx) => {
		const stored = found(await tx.select().from(drills).where(isThisDrill).for("update"))
		if (stored.alertId)
			throw new Refusal(409, "drillWasRun", "This drill has been run, so it can no longer be changed.")
		// Saving it as it was must not remind everyone again.
		if (isDeepStrictEqual({ ...stored, ...changes }, stored)) return false
		await tx
			.update(drills)
			.set({ ...changes, version: stored.version + 1 })
			.where(isThisDrill)
		return true
	})
	if (hasChanged) live.publish({ name: "drill:changed", schoolId, drillId })
	return readDrill(db, drillId)
}
