import { eq } from "drizzle-orm"
import { districts, schools } from "../db/schema/schools"
import { transaction } from "../db/transaction"
import { raiseDirectoryVersion } from "../features/directory/queries"
import { isNamed } from "../features/setup/queries"
import { found } from "../http/refusal"
import { insertAdministrator } from "./administrators"
import { sendInvitation } from "./invitations"
import { findSchool, schoolNamed, type SchoolNames } from "./lookUp"
import type { OperatorParts } from "./withParts"

interface NewSchool extends SchoolNames {
	adminName: string
	adminEmail: string
}

export async function addSchool(parts: OperatorParts, options: NewSchool): Promise<void> {
	const { isNewDistrict, district, school, admin } = await transaction(parts.db, async (tx) => {
		const added = await tx.insert(districts).values({ name: options.district }).onConflictDoNothing().returning()
		// Locked, so that two commands cannot both add this school.
		const district = found(
			await tx.select().from(districts).where(isNamed(districts, options.district)).for("no key update"),
		)
		if (await findSchool(tx, district.id, options.school)) {
			throw new Error(`${district.name} already has a school named "${options.school}".`)
		}

		// The operator's zone is only a guess, which the school's office confirms in Setup.
		const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
		const school = found(
			await tx.insert(schools).values({ districtId: district.id, name: options.school, timeZone }).returning(),
		)
		const person = { name: options.adminName, email: options.adminEmail }
		const admin = await insertAdministrator(tx, person, district.id, school.id)
		return { isNewDistrict: added.length > 0, district, school, admin }
	})

	if (isNewDistrict) console.log(`Added the district ${district.name}.`)
	console.log(`Added ${school.name} to ${district.name}, with ${admin.name} as its administrator.`)
	await sendInvitation(parts, admin, school.name)
}

export async function setSubscription({ db }: OperatorParts, names: SchoolNames, state: "on" | "off"): Promise<void> {
	const school = await schoolNamed(db, names)
	await transaction(db, async (tx) => {
		await tx
			.update(schools)
			.set({ subscriptionActive: state === "on" })
			.where(eq(schools.id, school.id))
		await raiseDirectoryVersion(tx, school.id)
	})
	console.log(`The subscription of ${school.name} is ${state}.`)
	if (state === "off") console.log("Nobody there can sign in. Those who are signed in stay until any alert has ended.")
}
