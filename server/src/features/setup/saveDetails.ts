import type { SchoolDetailsBody } from "@musterbell/core/contract/setup"
import type { School } from "@musterbell/core/model/school"
import { accessEndOf } from "@musterbell/core/rules/endDate"
import { and, eq } from "drizzle-orm"
import { schools } from "../../db/schema/schools"
import { users } from "../../db/schema/users"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { schoolFields } from "../directory/fields"
import { keptBy, raiseDirectoryVersion, readSchool } from "../directory/queries"
import { type Change, changeSetup } from "./changeSetup"
import { listStaff } from "./listStaff"
import { inUse, isNamed } from "./queries"

/** An end date stays the same day when the school's clock changes. */
async function moveEndDates({ tx, schoolId, at }: Change, timeZone: string): Promise<void> {
	for (const { id, endDate } of await listStaff(tx, keptBy(users, schoolId), at)) {
		if (!endDate) continue
		await tx
			.update(users)
			.set({ accessEndsAt: accessEndOf(endDate, timeZone) })
			.where(eq(users.id, id))
	}
}

export function saveDetails(deps: Deps, actor: Actor, schoolId: string, details: SchoolDetailsBody): Promise<School> {
	return changeSetup(deps, actor, schoolId, async (change) => {
		const { tx } = change
		const before = await readSchool(tx, schoolId)
		const namesakes = and(eq(schools.districtId, actor.districtId), isNamed(schools, details.name, schoolId))
		if (details.name !== before.name && (await tx.$count(schools, namesakes)) > 0) {
			throw inUse("name", "Another school in the district has this name.")
		}

		if (details.timeZone !== before.timeZone) await moveEndDates(change, details.timeZone)
		await raiseDirectoryVersion(tx, schoolId)
		return found(await tx.update(schools).set(details).where(eq(schools.id, schoolId)).returning(schoolFields))
	})
}
