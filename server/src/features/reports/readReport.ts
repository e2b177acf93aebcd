import type { Report } from "@musterbell/core/model/report"
import { silentRooms, staffFigures, wasReached } from "@musterbell/core/reports/staffFigures"
import { missingReports, neverMarked } from "@musterbell/core/reports/studentFigures"
import { byName, sortedBy } from "../../db/byName"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { listRequests, readTimeline } from "./queries"
import { readEndedIncident } from "./readEndedIncident"
import { readRoll } from "./roll"
import { figuresOf, readStudentRecord } from "./studentRecord"

/** It reads nothing of today's staff, rooms or roster, so it is the same whatever has become of them. */
export async function readReport({ bulkDb: db }: Deps, actor: Actor, incidentId: string): Promise<Report> {
	const incident = await readEndedIncident(db, actor, "monitor", incidentId)
	const roll = sortedBy(await readRoll(db, incidentId), ({ userName }) => userName)
	const timeline = await readTimeline(db, incident)
	const record = await readStudentRecord(db, incidentId)

	return {
		...incident,
		staff: staffFigures(roll, incident),
		unreached: roll.filter((person) => !wasReached(person, incident)),
		students: figuresOf(record, incident),
		missing: missingReports(record.marks),
		unmarked: byName(neverMarked(record.marks, record.unmarked)),
		purgedAt: record.purgedAt,
		helpRequests: await listRequests(db, incidentId),
		silentRooms: sortedBy(silentRooms(roll, timeline), ({ roomName }) => roomName),
		timeline,
	}
}
