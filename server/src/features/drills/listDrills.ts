import { dayjs } from "@musterbell/core/lib/dayjs"
import type { Drill } from "@musterbell/core/model/drill"
import { and, gt } from "drizzle-orm"
import { drills } from "../../db/schema/drills"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { keptBy } from "../directory/queries"
import { selectDrills } from "./queries"

/** Older drills are in the drill log, if they were run. */
const daysListed = 30

export async function listDrills({ db, clock }: Deps, actor: Actor, schoolId: string): Promise<Drill[]> {
	authorise(actor, "viewSchool", schoolId)
	const since = dayjs(clock.now()).subtract(daysListed, "day").toISOString()
	return selectDrills(db, and(keptBy(drills, schoolId), gt(drills.scheduledAt, since)))
}
