import { and, eq, isNull } from "drizzle-orm"
import type { Db } from "../db/database"
import { users } from "../db/schema/users"
import { transaction } from "../db/transaction"
import type { Invitee } from "../features/invitations/invite"
import { forgetSignIns, refuseTakenEmail } from "../features/setup/users"
import { found } from "../http/refusal"
import { sendInvitation } from "./invitations"
import { districtNamed, schoolNamed, type SchoolNames } from "./lookUp"
import type { OperatorParts } from "./withParts"

interface Person {
	name: string
	email: string
}

/** Of the school, or with none, of the district. */
export async function insertAdministrator(
	db: Db,
	{ name, email }: Person,
	districtId: string,
	schoolId?: string,
): Promise<Invitee> {
	const role = schoolId ? "schoolAdmin" : "districtAdmin"
	const insert = db.insert(users).values({ name, email, role, districtId, schoolId })
	return found(await insert.returning().catch(refuseTakenEmail))
}

export async function addSchoolAdmin(parts: OperatorParts, options: SchoolNames & Person): Promise<void> {
	const school = await schoolNamed(parts.db, options)
	const admin = await insertAdministrator(parts.db, options, school.districtId, school.id)
	console.log(`Added ${admin.name} as an administrator of ${school.name}.`)
	await sendInvitation(parts, admin, school.name)
}

export async function addDistrictAdmin(parts: OperatorParts, options: { district: string } & Person): Promise<void> {
	const district = await districtNamed(parts.db, options.district)
	const admin = await insertAdministrator(parts.db, options, district.id)
	console.log(`Added ${admin.name} as an administrator of the district ${district.name}.`)
	await sendInvitation(parts, admin, district.name)
}

export async function removeDistrictAdmin({ db, clock }: OperatorParts, { email }: { email: string }): Promise<void> {
	const isThem = and(eq(users.email, email), eq(users.role, "districtAdmin"), isNull(users.archivedAt))
	const [removed] = await transaction(db, async (tx) => {
		await forgetSignIns(tx, isThem)
		return tx.update(users).set({ archivedAt: clock.now().toISOString() }).where(isThem).returning()
	})
	if (!removed) throw new Error(`No district administrator has the address ${email}.`)
	console.log(`Removed ${removed.name}.`)
}
