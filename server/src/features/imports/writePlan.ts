import { floors, rooms } from "../../db/schema/places"
import { classes, students } from "../../db/schema/roster"
import { users } from "../../db/schema/users"
import { raiseDirectoryVersion } from "../directory/queries"
import type { Change } from "../setup/changeSetup"
import { archiveClasses } from "../setup/classes"
import { keptAmong } from "../setup/queries"
import { archiveRooms } from "../setup/rooms"
import { archiveStudents } from "../setup/students"
import { archiveUsers, forgetSignIns } from "../setup/users"
import { insertMany, patchMany } from "./bulkWrites"
import type { ImportPlan } from "./match/planImport"

/** In the order in which they refer to one another. */
const KINDS = [
	{ kind: "students", table: students, archive: archiveStudents },
	{ kind: "rooms", table: rooms, archive: archiveRooms },
	{ kind: "staff", table: users, archive: archiveUsers },
	{ kind: "classes", table: classes, archive: archiveClasses },
] as const

export async function writePlan({ tx, schoolId, actor, at }: Change, plan: ImportPlan): Promise<void> {
	const { writes } = plan
	if (Object.values(writes).every(({ add, change, remove }) => add.length + change.length + remove.length === 0)) return

	await insertMany(tx, floors, plan.floors, { schoolId })
	for (const { kind, table } of KINDS) {
		await insertMany(tx, table, writes[kind].add, {
			schoolId,
			...(kind === "staff" && { districtId: actor.districtId }),
		})
		await patchMany(tx, table, writes[kind].change)
	}
	for (const { kind, archive } of KINDS) {
		if (writes[kind].remove.length > 0) await archive(tx, schoolId, writes[kind].remove, at)
	}
	const readdressed = writes.staff.change.flatMap(({ id, email }) => (email ? id : []))
	await forgetSignIns(tx, keptAmong(users, schoolId, readdressed))
	await raiseDirectoryVersion(tx, schoolId)
}
