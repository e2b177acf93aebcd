import { and, inArray } from "drizzle-orm"
import { byName } from "../db/byName"
import { pick } from "../db/pick"
import { districts, schools } from "../db/schema/schools"
import { users } from "../db/schema/users"
import { isCurrentUser } from "../db/userFacts"
import type { OperatorParts } from "./withParts"

export async function listEverything({ db, clock }: OperatorParts): Promise<void> {
	const allDistricts = byName(await db.select().from(districts))
	const allSchools = byName(await db.select().from(schools))
	const administrators = byName(
		await db
			.select(pick(users, "name", "email", "districtId", "schoolId", "lastSeenAt"))
			.from(users)
			.where(and(inArray(users.role, ["schoolAdmin", "districtAdmin"]), isCurrentUser(clock.now().toISOString()))),
	)

	function printAdministrators(ofId: string, lead: string): void {
		for (const { name, email, schoolId, districtId, lastSeenAt } of administrators) {
			if ((schoolId ?? districtId) !== ofId) continue
			console.log(`${lead}${name} <${email}>${lastSeenAt ? "" : " (never signed in)"}`)
		}
	}

	if (allDistricts.length === 0) console.log('There are no schools yet. The command "add-school" adds one.')
	for (const district of allDistricts) {
		console.log(district.name)
		printAdministrators(district.id, "  District administrator: ")
		for (const school of allSchools.filter(({ districtId }) => districtId === district.id)) {
			console.log(`  ${school.name} (subscription ${school.subscriptionActive ? "on" : "off"})`)
			printAdministrators(school.id, "    Administrator: ")
		}
	}
}
