import type { DistrictSchool } from "@musterbell/core/contract/district"
import { groupBy } from "@musterbell/core/lib/groupBy"
import { progressOf } from "@musterbell/core/live/progress"
import type { Deps } from "../../deps"
import { readReportedStudents } from "../attendance/queries"
import type { Actor } from "../auth/authenticate"
import { forbidden } from "../auth/authorise"
import { districtSchools, repliesToAlerts, staffOfSchools } from "./queries"

/** Each query covers every school at once, so a large district costs no more of them than a small one. */
export async function readDistrict(
	{ db, clock }: Pick<Deps, "db" | "clock">,
	actor: Pick<Actor, "role" | "districtId">,
): Promise<DistrictSchool[]> {
	if (actor.role !== "districtAdmin") throw forbidden()
	const now = clock.now().toISOString()
	const schools = await districtSchools(db).execute({ districtId: actor.districtId })

	const inForce = schools.flatMap(({ alert }) => alert ?? [])
	const incidentIds = inForce.map(({ incidentId }) => incidentId)
	const [staff, replies, reported] = await Promise.all([
		staffOfSchools(db).execute({ schoolIds: inForce.map(({ schoolId }) => schoolId), now }),
		repliesToAlerts(db).execute({ alertIds: inForce.map(({ id }) => id) }),
		readReportedStudents(db, incidentIds),
	])
	const staffBySchool = groupBy(staff, ({ schoolId }) => schoolId)
	const repliesByAlert = groupBy(replies, ({ alertId }) => alertId)
	const reportedBySchool = groupBy(reported, ({ schoolId }) => schoolId)

	return schools.map((school) => ({
		...school,
		...progressOf(
			staffBySchool.get(school.id) ?? [],
			(school.alert && repliesByAlert.get(school.alert.id)) ?? [],
			reportedBySchool.get(school.id) ?? [],
		),
	}))
}
