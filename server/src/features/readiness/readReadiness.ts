import type { Readiness } from "@musterbell/core/model/readiness"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { readinessBySchool } from "./queries"

export async function readReadiness({ db, clock }: Deps, actor: Actor, schoolId: string): Promise<Readiness> {
	authorise(actor, "monitor", schoolId)
	const readiness = await readinessBySchool(db, [schoolId], clock.now().toISOString())
	return found([...readiness.values()])
}
