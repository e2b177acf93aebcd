import { alertTypes } from "@musterbell/core/model/alert"
import type { Incident } from "@musterbell/core/model/incident"
import type { DrillLog, LoggedDrill } from "@musterbell/core/model/report"
import { schoolYearBegins, schoolYearOf } from "@musterbell/core/reports/schoolYear"
import { and, eq, gte, lt, min } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { incidents } from "../../db/schema/incidents"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { readSchool } from "../directory/queries"
import { listIncidents } from "./queries"
import { rollCount } from "./roll"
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

	const drills = await withFigures(db, (await listIncidents(db, and(isDrill, ...inYear))).reverse())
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

async function withFigures(db: Db, drills: Incident[]): Promise<LoggedDrill[]> {
	const ids = drills.map(({ id }) => id)
	const figures = await db
		.select({ id: incidents.id, staff: rollCount(db), students: incidents.studentFigures })
		.from(incidents)
		.where(isAnyOf(incidents.id, ids))

	const logged: LoggedDrill[] = []
	for (const drill of drills) {
		const { staff, students } = found(figures.filter(({ id }) => id === drill.id))
		logged.push({ ...drill, staff, students: students ?? (await keepFigures(db, drill)) })
	}
	return logged
}
