import type { Mark } from "@musterbell/core/model/attendance"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Notice } from "@musterbell/core/model/notice"
import { helpNotice, missingNotices, phonesMustStayQuiet, rolesToldOf } from "@musterbell/core/rules/notices"
import { attendanceFrom, standingMarks } from "@musterbell/core/rules/studentStatus"
import { and, eq, inArray } from "drizzle-orm"
import type { Db } from "../../db/database"
import { helpRequests, marks } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import { latestAlerts } from "../live/queries"
import { listDevices, pushErrand } from "./devices"
import type { Errand, Plan, TimedDeps } from "./errand"

async function pushCall(deps: TimedDeps, call: HelpRequest | Mark, notice: Notice): Promise<Errand[]> {
	const { alert } = found(await latestAlerts(deps.db).execute({ schoolIds: [call.schoolId] }))
	const tone = alert?.status === "active" && phonesMustStayQuiet(alert) ? null : notice.tone
	const devices = await listDevices(deps, call.schoolId, rolesToldOf["kind" in call ? call.kind : "missing"])
	return devices.map((device) => pushErrand(deps, device, { ...notice, tone }, call))
}

export const helpPush: Plan = async (deps, { subjectId }) => {
	const request = found(await deps.db.select().from(helpRequests).where(eq(helpRequests.id, subjectId)))
	return pushCall(deps, request, helpNotice(request))
}

export const missingPush: Plan = async (deps, { subjectId }) => {
	const first = found(await deps.db.select().from(marks).where(eq(marks.id, subjectId)))
	const [notice] = missingNotices(await standingOfReport(deps.db, first))
	return notice ? pushCall(deps, first, notice) : []
}

/** The marks that were sent with this one, less those of students who have since been found. */
async function standingOfReport(db: Db, { incidentId, markedBy, markedAt }: Mark): Promise<Mark[]> {
	const reported = db
		.select({ id: marks.studentId })
		.from(marks)
		.where(and(eq(marks.status, "missing"), eq(marks.markedAt, markedAt), eq(marks.markedBy, markedBy)))
	const theirMarks = await db
		.select()
		.from(marks)
		.where(and(eq(marks.incidentId, incidentId), inArray(marks.studentId, reported)))
		.orderBy(marks.position)
	return attendanceFrom(theirMarks)
		.flatMap(standingMarks)
		.filter((mark) => mark.markedBy === markedBy && mark.markedAt === markedAt)
}
