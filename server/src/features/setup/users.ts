import { staffBody } from "@musterbell/core/contract/setup"
import type { StaffMember } from "@musterbell/core/model/staffMember"
import { accessEndOf } from "@musterbell/core/rules/endDate"
import { and, eq, inArray, isNull, type SQL } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { duplicateIn } from "../../db/failures"
import { rooms } from "../../db/schema/places"
import { classes } from "../../db/schema/roster"
import { sessions } from "../../db/schema/sessions"
import { users } from "../../db/schema/users"
import type { Deps } from "../../deps"
import { found, Refusal } from "../../http/refusal"
import { keptBy, readSchool } from "../directory/queries"
import type { Change } from "./changeSetup"
import { listStaff } from "./listStaff"
import { checkKept, type Draft, dropFromClasses, inUse, keptAmong, store } from "./queries"
import type { RecordKind } from "./recordRoutes"

async function readUser({ tx, schoolId, at }: Change, id: string): Promise<StaffMember> {
	return found(await listStaff(tx, keptAmong(users, schoolId, [id]), at))
}

export function refuseTakenEmail(error: unknown): never {
	if (duplicateIn(error) !== "users_email") throw error
	throw inUse("email", "This e-mail address already has an account.")
}

/** Only an administrator can end an alert, so one whose account will end does not count. */
async function checkAdministratorStays(tx: Db, schoolId: string): Promise<void> {
	const lasting = and(keptBy(users, schoolId), eq(users.role, "schoolAdmin"), isNull(users.accessEndsAt))
	if ((await tx.$count(users, lasting)) > 0) return
	const message = "A school needs an administrator with no end date. Make someone else an administrator first."
	throw new Refusal(409, "lastAdministrator", message)
}

/** Leaves these accounts as if nobody had ever signed in to them. */
export async function forgetSignIns(tx: Db, which: SQL | undefined): Promise<void> {
	await tx.update(users).set({ passwordHash: null, lastSeenAt: null, invitedAt: null }).where(which)
	await tx.delete(sessions).where(inArray(sessions.userId, tx.select({ id: users.id }).from(users).where(which)))
}

async function saveUser(change: Change, draft: Draft<StaffMember>): Promise<void> {
	const { id, sent, before } = draft
	const { tx, schoolId, actor } = change
	const { endDate, ...person } = staffBody.parse({ ...before, ...sent })
	await checkKept(change, "homeRoomId", rooms, person.homeRoomId)

	const { districtId, timeZone } = await readSchool(tx, schoolId)
	const user = { ...person, districtId, accessEndsAt: endDate && accessEndOf(endDate, timeZone) }
	await store(change, users, draft, user).catch(refuseTakenEmail)
	await checkAdministratorStays(tx, schoolId)

	// The old address may have been a stranger's, who used the invitation.
	if (before && before.email !== user.email && id !== actor.id) await forgetSignIns(tx, eq(users.id, id))
	// A substitute who returns was signed out meanwhile, so their old devices must not count as ready.
	if (before?.hasEnded) await tx.delete(sessions).where(eq(sessions.userId, id))
}

/** Their classes stay, without them. Call `live.recheckAccess` after the commit. */
export async function archiveUsers(tx: Db, schoolId: string, ids: string[], at: string): Promise<void> {
	const leaving = keptAmong(users, schoolId, ids)
	await forgetSignIns(tx, leaving)
	await tx.update(users).set({ archivedAt: at }).where(leaving)
	await checkAdministratorStays(tx, schoolId)
	await tx
		.update(classes)
		.set({ teacherId: null })
		.where(and(keptBy(classes, schoolId), isAnyOf(classes.teacherId, ids)))
	await dropFromClasses(tx, schoolId, "coTeacherIds", ids)
}

async function tellDevices({ live }: Deps, before: StaffMember, after?: StaffMember): Promise<void> {
	await live.recheckAccess([before.id])
	// An app that stays open would otherwise send its next alert from the old room.
	if (after && after.homeRoomId !== before.homeRoomId) live.publish({ name: "live:stale", schoolId: after.schoolId })
}

export const userRecords: RecordKind<StaffMember> = {
	table: users,
	inDirectory: false,
	list: (db, schoolId, now) => listStaff(db, keptBy(users, schoolId), now),
	read: readUser,
	save: saveUser,
	archive: archiveUsers,
	afterChange: tellDevices,
}
