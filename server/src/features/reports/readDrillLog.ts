import { alertTypes } from "@musterbell/core/model/alert"
import type { DrillLog, LoggedDrill } from "@musterbell/core/model/report"
import { schoolYearBegins, schoolYearOf } from "@musterbell/core/reports/schoolYear"
import { staffFigures } from "@musterbell/core/reports/staffFigures"
import { and, eq, gte, lt, min } from "drizzle-orm"
import { incidents } from "../../db/schema/incidents"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { readSchool } from "../directory/queries"
import { listIncidents, readRoll } from "./queries"
import { keepFigures } from "./studentRecord"

export async function readDrillLog(
	{ bulkDb: db, clock }: Deps,
	actor: Actor,
	schoolId: string,
	askedYear: number | undefined,
): Promise<DrillLog> {
	authorise(actor, "monitor", schoolId)
	const { name: schoolName, timeZone } = await readSchool(db, schoolId)
	const thisYear = schoolYearOf(clock.now(), timeZone)
	const year = askedYear ?? thisYear

	const { startedAt } = incidents
	const isDrill = and(eq(incidents.schoolId, schoolId), eq(incidents.isDrill, true))
	const inYear = [gte(startedAt, schoolYearBegins(year, timeZone)), lt(startedAt, schoolYearBegins(year + 1, timeZone))]

	const drills: LoggedDrill[] = []
	for (const drill of (await listIncidents(db, and(isDrill, ...inYear))).reverse()) {
		const { total, reached } = staffFigures(await readRoll(db, drill.id), drill)
		drills.push({ ...drill, staff: { total, reached }, students: await keepFigures(db, drill) })
	}
	const totals = alertTypes
		.map((type) => ({ type, count: drills.filter((drill) => drill.type === type).length }))
		.filter(({ count }) => count > 0)

	const [first] = await db
		.select({ at: min(startedAt) })
		.from(incidents)
		.where(isDrill)
	const firstYear = first?.at ? schoolYearOf(first.at, timeZone) : thisYear
	const years = Array.from({ length: thisYear - firstYear + 1 }, (_, ago) => thisYear - ago)

	return { schoolName, timeZone, year, years, drills, totals }
}
