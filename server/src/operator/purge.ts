import { createInterface } from "node:readline"
import { dayjs } from "@musterbell/core/lib/dayjs"
import { counted } from "@musterbell/core/lib/words"
import type { Incident } from "@musterbell/core/model/incident"
import { instantAt } from "@musterbell/core/rules/schoolTime"
import { and, eq, exists, isNotNull, isNull, lt, not, notExists, or, sql, type SQL } from "drizzle-orm"
import { z } from "zod"
import { isAnyOf } from "../db/anyOf"
import type { Db } from "../db/database"
import { alerts } from "../db/schema/alerts"
import { incidents } from "../db/schema/incidents"
import { marks } from "../db/schema/responses"
import { students } from "../db/schema/roster"
import { schools } from "../db/schema/schools"
import { transaction } from "../db/transaction"
import { purgeIncident } from "../features/reports/purgeIncident"
import { listIncidents } from "../features/reports/queries"
import type { OperatorParts } from "./withParts"

const day = z.iso.date().regex(/^[12]/)

export async function purge({ db, clock }: OperatorParts, options: { before: string; yes?: boolean }): Promise<void> {
	if (!day.safeParse(options.before).success)
		throw new Error("--before needs a date as YYYY-MM-DD, such as 2025-07-01.")
	const old = await listPurgeable(db, options.before)
	const ids = old.map(({ id }) => id)
	const markCount = await db.$count(marks, isAnyOf(marks.incidentId, ids))
	const studentCount = await db.$count(students, isForgettable(ids))
	if (old.length + studentCount === 0) return console.log(`There is nothing to erase from before ${options.before}.`)

	const schoolCount = new Set(old.map(({ schoolId }) => schoolId)).size
	console.log(
		[
			"This will erase, for good:",
			`  students' details from ${counted(old.length, "incident")} at ${counted(schoolCount, "school")} that ended before ${options.before},`,
			`  which is ${counted(markCount, "attendance mark")}, the lists of those never marked, and their names in notes;`,
			`  ${counted(studentCount, "archived student")} with no mark in a later incident.`,
			"Reports and the drill log keep their counts.",
		].join("\n"),
	)
	if (!options.yes && !(await confirmed())) throw new Error("Nothing was erased.")

	// A transaction each, so that no lock is held for long and a purge that is cut short can be run again.
	for (const incident of old) await transaction(db, (tx) => purgeIncident(tx, incident, clock.now().toISOString()))
	const { rowCount } = await db.delete(students).where(isForgettable([]))
	console.log(
		`Erased students' details from ${counted(old.length, "incident")}, and ${counted(rowCount ?? 0, "archived student")}.`,
	)
}

/** The date begins at each school's own midnight. */
async function listPurgeable(db: Db, before: string): Promise<Incident[]> {
	const hasDetails = or(isNull(incidents.purgedAt), exists(marksWhere(eq(marks.incidentId, incidents.id))))
	const found: Incident[] = []
	for (const { id, timeZone } of await db.select().from(schools)) {
		const isOld = lt(incidents.endedAt, instantAt(dayjs.utc(before), timeZone))
		found.push(...(await listIncidents(db, and(eq(incidents.schoolId, id), isOld, hasDetails))))
	}
	return found
}

const marksWhere = (...conditions: SQL[]): SQL => sql`(select from ${marks} where ${and(...conditions)})`

/** Archived, with no mark outside these incidents. During an alert they are spared: they may be in the building. */
function isForgettable(incidentIds: string[]): SQL | undefined {
	const otherMarks = marksWhere(eq(marks.studentId, students.id), not(isAnyOf(marks.incidentId, incidentIds)))
	const isIdle = sql`${students.schoolId} not in (select ${alerts.schoolId} from ${alerts} where ${alerts.status} = 'active')`
	return and(isNotNull(students.archivedAt), notExists(otherMarks), isIdle)
}

/** Input that ends without an answer is a no. */
async function confirmed(): Promise<boolean> {
	process.stdout.write("Type yes to erase them: ")
	const lines = createInterface({ input: process.stdin })
	const { value = "" } = await lines[Symbol.asyncIterator]().next()
	lines.close()
	return /^y(es)?$/i.test(value.trim())
}
