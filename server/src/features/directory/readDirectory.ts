import type { Directory } from "@musterbell/core/model/directory"
import { eq } from "drizzle-orm"
import { schools } from "../../db/schema/schools"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { schoolFields } from "./fields"
import { listClasses, listFloors, listRooms, listStudents } from "./queries"

export async function readDirectory({ db }: Deps, actor: Actor, schoolId: string): Promise<Directory> {
	authorise(actor, "viewSchool", schoolId)
	// The version is read first, so a change that crosses the lists is fetched again and not missed.
	const { version, school } = found(
		await db
			.select({ version: schools.directoryVersion, school: schoolFields })
			.from(schools)
			.where(eq(schools.id, schoolId)),
	)
	const [floors, rooms, classes, students] = await Promise.all([
		listFloors(db, schoolId),
		listRooms(db, schoolId),
		listClasses(db, schoolId),
		listStudents(db, schoolId),
	])
	return { version, school, floors, rooms, classes, students }
}
