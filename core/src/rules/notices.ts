import { type Alert, isCode } from "../model/alert"
import type { Mark } from "../model/attendance"
import type { HelpKind, HelpRequest } from "../model/helpRequest"
import type { Notice, Tone } from "../model/notice"
import type { Role } from "../model/user"
import { announce } from "./announcement"

/** Every alert sounds at its own school. For the district, drills, Codes and their own sends arrive quietly. */
export function soundsFor(alert: Alert, person: { id?: string; role: Role }): boolean {
	return person.role !== "districtAdmin" || !(alert.isDrill || isCode(alert.type) || alert.senderId === person.id)
}

function toneFor(alert: Alert, role: Role): Tone | null {
	if (!soundsFor(alert, { role })) return null
	return alert.type === "lockdown" ? "lockdown" : "alarm"
}

function kindOf(alert: Alert): Notice["kind"] {
	return alert.status === "active" ? "alert" : "alertEnded"
}

export function alertKey(alert: Alert): string {
	return `${kindOf(alert)}:${alert.id}`
}

/** The start of an alert in force, or the end of one that is over. */
export function alertNotice(alert: Alert, role: Role): Notice {
	const { headline, text } = announce(alert, role === "districtAdmin" ? alert.schoolName : undefined)
	const kind = kindOf(alert)
	const tone = kind === "alert" ? toneFor(alert, role) : null
	return { key: alertKey(alert), kind, schoolId: alert.schoolId, title: headline, body: text, tone }
}

export const rolesToldOf: Record<HelpKind | "missing", readonly Role[]> = {
	emergencyCall: ["nurse", "schoolAdmin"],
	medical: ["nurse", "schoolAdmin"],
	admin: ["schoolAdmin"],
	missing: ["schoolAdmin"],
}

const helpTitles: Record<HelpKind, string> = {
	emergencyCall: "Call emergency services",
	medical: "Medical help needed",
	admin: "Admin help needed",
}

export function whereFrom(roomName: string | null, personName: string): string {
	return `${roomName ?? "Location not given"}, from ${personName}.`
}

function worded(about: HelpRequest | Mark, title: string, from: string): Omit<Notice, "key" | "kind"> {
	const lateness = about.late ? " It arrived after the alert ended." : ""
	const drill = about.isDrill ? " This is a drill." : ""
	return {
		schoolId: about.schoolId,
		title: about.isDrill ? `DRILL: ${title}` : title,
		body: whereFrom(about.roomName, from) + lateness + drill,
		tone: "chime",
	}
}

export function helpNotice(request: HelpRequest): Notice {
	const kind = request.kind === "emergencyCall" ? "emergencyCall" : "help"
	return { key: `help:${request.id}`, kind, ...worded(request, helpTitles[request.kind], request.userName) }
}

/** One notice for each report, however many students it names. */
export function missingNotices(marks: Mark[]): Notice[] {
	const reports = new Map<string, { mark: Mark; count: number }>()
	for (const mark of marks.filter(({ status }) => status === "missing")) {
		const key = `missing:${mark.markedBy}:${mark.markedAt}`
		reports.set(key, { mark, count: (reports.get(key)?.count ?? 0) + 1 })
	}
	return [...reports].map(([key, { mark, count }]) => ({
		key,
		kind: "missing",
		...worded(mark, count === 1 ? "A student is missing" : `${count} students are missing`, mark.markedByName),
	}))
}

/** A chime from a phone could give away someone who is hiding. */
export function phonesMustStayQuiet(inForce: Pick<Alert, "type" | "isDrill"> | null): boolean {
	return inForce?.type === "lockdown" && !inForce.isDrill
}
