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
import type { BatchedPlan } from "./batches"
import { insertBatch, patchBatch } from "./queries"

/** In the order in which they refer to one another. */
const kinds = [
	{ kind: "students", table: students, archive: archiveStudents },
	{ kind: "rooms", table: rooms, archive: archiveRooms },
	{ kind: "staff", table: users, archive: archiveUsers },
	{ kind: "classes", table: classes, archive: archiveClasses },
] as const

export async function writePlan({ tx, schoolId, actor, at }: Change, plan: BatchedPlan): Promise<void> {
	const { writes } = plan
	if (Object.values(writes).every(({ add, change, remove }) => add.length + change.length + remove.length === 0)) return

	const school = { school_id: schoolId }
	for (const batch of plan.floors) await insertBatch(tx, floors, batch, school)
	for (const { kind, table } of kinds) {
		const shared = kind === "staff" ? { ...school, district_id: actor.districtId } : school
		for (const batch of writes[kind].add) await insertBatch(tx, table, batch, shared)
		for (const batch of writes[kind].change) await patchBatch(tx, table, batch)
	}
	for (const { kind, archive } of kinds) {
		if (writes[kind].remove.length > 0) await archive(tx, schoolId, writes[kind].remove, at)
	}
	await forgetSignIns(tx, keptAmong(users, schoolId, plan.staffWithNewAddress))
	await raiseDirectoryVersion(tx, schoolId)
}
