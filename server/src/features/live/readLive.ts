import { dayjs } from "@musterbell/core/lib/dayjs"
import type { LiveState } from "@musterbell/core/live/liveState"
import { stateVisibleTo } from "@musterbell/core/live/visibleTo"
import { can } from "@musterbell/core/rules/permissions"
import { attendanceFrom } from "@musterbell/core/rules/studentStatus"
import type { Deps } from "../../deps"
import { found } from "../../http/refusal"
import { latestAlerts } from "../alerts/queries"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { listDeliveries } from "../deliveries/queries"
import { liveMarks, liveReplies, liveRequests } from "./queries"

/** For this long, what arrived after End stays on the screens. */
const lateHours = 24

export async function readLive({ db, clock }: Deps, actor: Actor, schoolId: string): Promise<LiveState> {
	authorise(actor, "viewSchool", schoolId)
	const now = dayjs(clock.now())
	const { seq, directoryVersion, alert: latest } = found(await latestAlerts(db).execute({ schoolIds: [schoolId] }))
	const alert = latest?.status === "active" ? latest : null

	const onlyFor = can(actor.role, "monitor") ? null : actor.id
	const lateSince = now.subtract(lateHours, "hour").toISOString()
	const scope = { schoolId, alertId: alert?.id ?? null, incidentId: alert?.incidentId ?? null, onlyFor, lateSince }
	const [replies, deliveries, requests, marks] = await Promise.all([
		alert ? liveReplies(db).execute(scope) : [],
		alert ? listDeliveries(db, alert.id, now.toISOString(), onlyFor ? [onlyFor] : undefined) : [],
		liveRequests(db).execute(scope),
		liveMarks(db).execute(scope),
	])

	const entries = attendanceFrom(marks)
	const isCurrent = (record: { incidentId: string }): boolean => record.incidentId === scope.incidentId
	return stateVisibleTo(actor, {
		seq,
		alert,
		lastEnded: alert ? null : latest,
		replies,
		helpRequests: requests.filter(isCurrent),
		attendance: entries.filter(isCurrent),
		deliveries,
		late: {
			helpRequests: requests.filter(({ late }) => late),
			attendance: entries.filter((entry) => entry.wasMissingLate),
		},
		directoryVersion,
	})
}
