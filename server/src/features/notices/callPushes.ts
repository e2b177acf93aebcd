import type { Mark } from "@musterbell/core/model/attendance"
import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import type { Notice } from "@musterbell/core/model/notice"
import type { Role } from "@musterbell/core/model/user"
import { helpNotice, missingNotices, phonesMustStayQuiet, rolesToldOf } from "@musterbell/core/rules/notices"
import { missingMarks } from "@musterbell/core/rules/studentStatus"
import { eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { marks } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import { alertInForce } from "../alerts/queries"
import { readReportedStudents } from "../attendance/queries"
import { readRequest } from "../help/queries"
import { listDevices, pushErrand } from "./devices"
import type { Errand, ListErrands, TimedDeps } from "./errand"

async function pushCall(
	deps: TimedDeps,
	call: HelpRequest | Mark,
	roles: readonly Role[],
	notice: Notice,
): Promise<Errand[]> {
	const tone = phonesMustStayQuiet(await alertInForce(deps.db, call.schoolId)) ? null : notice.tone
	const devices = await listDevices(deps, call.schoolId, roles)
	return devices.map((device) => pushErrand(deps, device, { ...notice, tone }, call))
}

export const helpPush: ListErrands = async (deps, { subjectId }) => {
	const request = await readRequest(deps.db, subjectId)
	return pushCall(deps, request, rolesToldOf[request.kind], helpNotice(request))
}

export const missingPush: ListErrands = async (deps, { subjectId }) => {
	const first = found(await deps.db.select().from(marks).where(eq(marks.id, subjectId)))
	const [notice] = missingNotices(await stillMissingFrom(deps.db, first))
	return notice ? pushCall(deps, first, rolesToldOf.missing, notice) : []
}

/** The missing marks that were sent with this one, less those of students who have since been found. */
async function stillMissingFrom(db: Db, { incidentId, markedBy, markedAt }: Mark): Promise<Mark[]> {
	return (await readReportedStudents(db, [incidentId]))
		.flatMap(missingMarks)
		.filter((mark) => mark.markedBy === markedBy && mark.markedAt === markedAt)
}
