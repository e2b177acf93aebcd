import { and, eq } from "drizzle-orm"
import type { Db } from "../db/database"
import { districts, schools } from "../db/schema/schools"
import { isNamed } from "../features/setup/queries"

export interface SchoolNames {
	district: string
	school: string
}

export async function districtNamed(db: Db, name: string): Promise<typeof districts.$inferSelect> {
	const [district] = await db.select().from(districts).where(isNamed(districts, name))
	if (!district) throw new Error(`There is no district named "${name}". The command "list" shows them all.`)
	return district
}

export async function findSchool(
	db: Db,
	districtId: string,
	name: string,
): Promise<typeof schools.$inferSelect | undefined> {
	const [school] = await db
		.select()
		.from(schools)
		.where(and(eq(schools.districtId, districtId), isNamed(schools, name)))
	return school
}

export async function schoolNamed(db: Db, names: SchoolNames): Promise<typeof schools.$inferSelect> {
	const district = await districtNamed(db, names.district)
	const school = await findSchool(db, district.id, names.school)
	if (!school)
		throw new Error(`${district.name} has no school named "${names.school}". The command "list" shows them all.`)
	return school
}
