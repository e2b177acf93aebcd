import type { AlertType } from "./alert"
import type { AttendanceStatus, Mark } from "./attendance"
import type { HelpRequest } from "./helpRequest"
import type { Incident } from "./incident"
import type { LogEvent } from "./logEvent"
import type { Student } from "./student"

/** Someone who should have heard of an incident, and where they were at its start. */
export interface RollEntry {
	userId: string
	userName: string
	roomId: string | null
	roomName: string | null
	/** When their device first acknowledged or they first acted, even after the end. */
	reachedAt: string | null
	emailedAt: string | null
}

/** Times count from the start, and are null for what had not happened by the end. */
export interface StaffFigures {
	total: number
	reached: number
	halfMs: number | null
	nineInTenMs: number | null
	allMs: number | null
	/** Each reached person's time, in order: the curve. */
	timesMs: number[]
}

/** How the students stood at the end. Accounted for is marked, and not missing. */
export interface StudentFigures extends Record<AttendanceStatus | "unmarked" | "total" | "accountedFor", number> {
	allMs: number | null
}

export type NamedStudent = Pick<Student, "id" | "name" | "grade">

export interface UnmarkedStudent extends NamedStudent {
	lateMark: Pick<Mark, "status" | "markedAt"> | null
}

/** A report of a missing student, with the first mark that answered it. */
export interface MissingReport {
	mark: Mark
	find: Mark | null
}

export interface SilentRoom {
	roomId: string
	roomName: string
	staffNames: string[]
	lateReplyAt: string | null
}

export interface TimelineEntry {
	id: string
	at: string
	actorId: string
	actorName: string
	roomId: string | null
	roomName: string | null
	event: LogEvent
	late: boolean
}

export interface Report extends Incident {
	staff: StaffFigures
	unreached: RollEntry[]
	students: StudentFigures
	missing: MissingReport[]
	unmarked: UnmarkedStudent[]
	/** When its students' details were erased. The figures stay. */
	purgedAt: string | null
	helpRequests: HelpRequest[]
	silentRooms: SilentRoom[]
	timeline: TimelineEntry[]
}

export interface LoggedDrill extends Incident {
	staff: Pick<StaffFigures, "total" | "reached">
	students: StudentFigures
}

export interface DrillLog {
	schoolName: string
	timeZone: string
	/** A school year goes by the calendar year in which it begins. */
	year: number
	/** Newest first, back to that of the school's first drill. */
	years: number[]
	drills: LoggedDrill[]
	totals: { type: AlertType; count: number }[]
}
