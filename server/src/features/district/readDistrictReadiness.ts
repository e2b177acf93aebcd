import type { DistrictReadiness } from "@musterbell/core/contract/district"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { forbidden } from "../auth/authorise"
import { readinessBySchool } from "../readiness/queries"

/** It reads every enrolment, so it has a call of its own: the list of alerts must never wait for it. */
export async function readDistrictReadiness({ bulkDb, clock }: Deps, actor: Actor): Promise<DistrictReadiness> {
	if (actor.role !== "districtAdmin") throw forbidden()
	return Object.fromEntries(await readinessBySchool(bulkDb, actor.schoolIds, clock.now().toISOString()))
}
