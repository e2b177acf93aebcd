import { eq, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { placeholders, prepared } from "../../db/prepared"
import { schools } from "../../db/schema/schools"
import { found } from "../../http/refusal"
import { passGate } from "./gates"

export interface LockedSchool {
	id: string
	name: string
	seq: number
	latestAlertId: string | null
	directoryVersion: number
}

const { schoolId, userId } = placeholders("schoolId", "userId")

// Not FOR UPDATE, which would also wait for every insert that refers to the school.
const schoolLock = prepared((db) =>
	db
		.select(pick(schools, "id", "name", "seq", "latestAlertId", "directoryVersion"))
		.from(schools)
		.where(eq(schools.id, schoolId))
		.for("no key update"),
)

/** Whatever starts, changes or ends an alert holds this first, so such things happen one at a time in a school. */
export async function lockSchool(tx: Db, id: string): Promise<LockedSchool> {
	return found(await schoolLock(tx).execute({ schoolId: id }))
}

const personLock = prepared((db) =>
	db
		.select({ end: passGate("end", schoolId), change: passGate("change", schoolId) })
		.from(sql`pg_advisory_xact_lock(hashtext('person'), hashtext(${userId}))`),
)

/** Whatever changes a person's chips or requests holds this first. Their school's alert stays as it is meanwhile. */
export async function lockPerson(tx: Db, person: { schoolId: string; userId: string }): Promise<void> {
	await personLock(tx).execute(person)
}
