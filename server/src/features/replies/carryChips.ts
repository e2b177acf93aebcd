import type { LiveEvent } from "@musterbell/core/contract/events"
import type { Alert } from "@musterbell/core/model/alert"
import { replyKinds } from "@musterbell/core/model/reply"
import { chipsThatStayOn, tellsOfTrouble } from "@musterbell/core/rules/chips"
import { missingMarks } from "@musterbell/core/rules/studentStatus"
import { and, arrayOverlaps, eq, sql } from "drizzle-orm"
import type { Db } from "../../db/database"
import { prepared } from "../../db/prepared"
import { replies } from "../../db/schema/responses"
import { readReportedStudents } from "../attendance/queries"
import { shutGate } from "../incidents/gates"
import { replyEvent } from "./replyEvent"

const repliesInTrouble = prepared((db) =>
	db
		.select()
		.from(replies)
		.where(
			and(
				eq(replies.alertId, sql.placeholder("alertId")),
				arrayOverlaps(replies.kinds, replyKinds.filter(tellsOfTrouble)),
			),
		),
)

/** Call it in the transaction that replaces an alert, and publish its events after `alert:started`. */
export async function carryChips(tx: Db, replaced: Alert, alert: Alert): Promise<LiveEvent[]> {
	await shutGate(tx, "change", alert.schoolId)
	const troubled = await repliesInTrouble(tx).execute({ alertId: replaced.id })
	const anyMissing = troubled.some(({ kinds }) => kinds.includes("studentsMissing"))
	const reported = anyMissing ? await readReportedStudents(tx, [alert.incidentId]) : []
	const stillLooking = new Set(reported.flatMap(missingMarks).map((mark) => mark.markedBy))

	const carried = troubled.flatMap(({ userId, userName, roomId, ...reply }) => {
		const chips = chipsThatStayOn(reply, stillLooking.has(userId))
		if (chips.kinds.length === 0) return []
		return { ...chips, alertId: alert.id, userId, userName, roomId, updatedAt: alert.startedAt }
	})
	const saved = carried.length > 0 ? await tx.insert(replies).values(carried).returning() : []
	return saved.map((reply) => replyEvent(alert.schoolId, reply))
}
