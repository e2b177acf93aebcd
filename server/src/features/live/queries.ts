import { and, eq, gt, or, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import { pick } from "../../db/pick"
import { placeholders, prepared } from "../../db/prepared"
import { helpRequests, marks, replies } from "../../db/schema/responses"

const { schoolId, alertId, incidentId } = placeholders("schoolId", "alertId", "incidentId")
const { onlyFor, lateSince } = placeholders("onlyFor", "lateSince")

/** Spares a teacher's refetch the whole school's rows. What they may see is still for `stateVisibleTo` to say. */
const concernsReader = (userId: SQLWrapper): SQL => sql`coalesce(${userId} = ${onlyFor}, true)`

export const liveReplies = prepared((db) =>
	db
		.select()
		.from(replies)
		.where(and(eq(replies.alertId, alertId), concernsReader(replies.userId))),
)

export const liveRequests = prepared((db) => {
	const cameLate = and(eq(helpRequests.schoolId, schoolId), helpRequests.late, gt(helpRequests.openedAt, lateSince))
	return db
		.select()
		.from(helpRequests)
		.where(or(eq(helpRequests.incidentId, incidentId), cameLate))
})

/** Every mark of each student who concerns the reader, in the order in which they were stored. */
export const liveMarks = prepared((db) => {
	const isMissing = eq(marks.status, "missing")
	const isCurrent = and(eq(marks.incidentId, incidentId), or(isMissing, concernsReader(marks.markedBy)))
	const cameLate = and(eq(marks.schoolId, schoolId), marks.late, gt(marks.markedAt, lateSince), isMissing)
	const students = db
		.select(pick(marks, "incidentId", "studentId"))
		.from(marks)
		.where(or(isCurrent, cameLate))
	return db
		.select()
		.from(marks)
		.where(sql`(${marks.incidentId}, ${marks.studentId}) in ${students}`)
		.orderBy(marks.position)
})
