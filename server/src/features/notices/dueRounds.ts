import { reminderLead } from "@musterbell/core/contract/drills"
import { and, between, eq, isNull, lte, not, or, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { alerts } from "../../db/schema/alerts"
import { drills } from "../../db/schema/drills"
import { helpRequests, marks } from "../../db/schema/responses"
import { type Round, rounds } from "../../db/schema/rounds"
import { schools } from "../../db/schema/schools"

/** The first moment of an alert belongs to the sockets and their acknowledgements. */
export const socketsFirstMs = 250
/** The process that stored an alert has taken its roll by now, unless it died. */
const rollOverdueMs = 2000
const chaseAfterMs = 10_000
/** An end, a call for help or a missing student that is older than this is no longer sent. */
const newsMs = 3_600_000

const fromNow = (ms: number): SQL => sql`(${sql.placeholder("now")}::timestamptz + interval '${sql.raw(`${ms} ms`)}')`

/** Closed at both ends, so that PostgreSQL takes the index even in a plan made for any time. */
const isRecent = (time: SQLWrapper): SQL => between(time, fromNow(-newsMs), fromNow(0))

// Facts about a row are scalar subqueries: each is one look-up by key, where a join might read a whole table.
const other = alias(alerts, "other")

const ofSchool = (schoolId: SQLWrapper, column: SQLWrapper): SQL =>
	sql`(select ${column} from ${schools} where ${schools.id} = ${schoolId})`

const hasInForce = (schoolId: SQLWrapper, condition: SQL): SQL => sql`coalesce(
	(select ${condition} from ${alerts} other where ${other.schoolId} = ${schoolId} and ${other.status} = 'active'), false)`

const hasLasted = (ms: number): SQL => sql`(${alerts.status} = 'active' and ${alerts.startedAt} <= ${fromNow(-ms)})`

/** Once another alert has started, "go back to your day" would be dangerous. */
const endIsNews = and(isRecent(alerts.endedAt), eq(alerts.id, ofSchool(alerts.schoolId, schools.latestAlertId)))

/** Until then it is not known who was e-mailed, and the end could overtake the alert. */
const chaseIsOver = sql`(select count(*) = 0
	from ${alerts} other join ${rounds} on ${rounds.kind} = 'chaseMail' and ${rounds.subjectId} = ${other.id}
	where ${other.incidentId} = ${alerts.incidentId} and ${rounds.leaseId} is not null and ${rounds.freeAt} > now())`

const stillMatters = (call: typeof helpRequests | typeof marks): SQL | undefined =>
	or(call.late, hasInForce(call.schoolId, eq(other.incidentId, call.incidentId)))

const ofAlerts = (kind: Round["kind"], condition: SQL | undefined): SQL =>
	sql`select ${kind}::text, ${alerts.id}, 1 from ${alerts} where ${condition}`

const ofHelp = sql`select 'helpPush', ${helpRequests.id}, 1 from ${helpRequests}
	where ${helpRequests.status} = 'open' and ${isRecent(helpRequests.openedAt)} and ${stillMatters(helpRequests)}`

/** A report of several students goes by its first mark. */
const ofMissing = sql`select 'missingPush', (array_agg(${marks.id} order by ${marks.position}))[1], 1 from ${marks}
	where ${marks.status} = 'missing' and ${isRecent(marks.markedAt)} and ${stillMatters(marks)}
	group by ${marks.incidentId}, ${marks.markedBy}, ${marks.markedAt}`

const ofDrills = sql`select 'reminderPush', ${drills.id}, ${drills.version} from ${drills} where ${and(
	between(drills.scheduledAt, fromNow(0), fromNow(reminderLead.longest * 60_000)),
	lte(sql`${drills.scheduledAt} - make_interval(mins => ${drills.reminderMinutes})`, fromNow(0)),
	isNull(drills.alertId),
	isNull(drills.archivedAt),
	ofSchool(drills.schoolId, schools.subscriptionActive),
	not(hasInForce(drills.schoolId, not(other.isDrill))),
)}`

/** Every round that the records call for at the placeholder `now`, as the table `due`, whether or not it is done. */
export const dueRounds = sql`(${sql.join(
	[
		ofAlerts("roll", or(hasLasted(rollOverdueMs), isRecent(alerts.endedAt))),
		ofAlerts("alertPush", hasLasted(socketsFirstMs)),
		ofAlerts("chasePush", hasLasted(chaseAfterMs)),
		ofAlerts("chaseMail", hasLasted(chaseAfterMs)),
		ofAlerts("endPush", endIsNews),
		ofAlerts("endMail", and(endIsNews, chaseIsOver)),
		ofHelp,
		ofMissing,
		ofDrills,
	],
	sql` union all `,
)}) as due (kind, subject_id, version)`
