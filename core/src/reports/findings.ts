import { dotted } from "../lib/words"
import { helpNames, type HelpRequest } from "../model/helpRequest"
import type { MissingReport, Report, RollEntry, SilentRoom, UnmarkedStudent } from "../model/report"
import { timeBetween } from "./duration"
import { timeDuring } from "./reportWords"

export interface Finding {
	id: string
	subject: string
	detail: string
	/** What came of it. */
	result: string
	/** Some of it arrived after the end. */
	late: boolean
}

export interface Findings {
	title: string
	columns: [subject: string, detail: string, result: string]
	whenNone: string
	rows: Finding[]
}

function helpFinding(
	report: Report,
	{ id, kind, userName, roomName, status, openedAt, clearedAt, late }: HelpRequest,
): Finding {
	const closed = status === "cleared" ? "Cleared" : "Withdrawn"
	return {
		id,
		subject: dotted(helpNames[kind], roomName),
		detail: dotted(timeDuring(report, openedAt), userName),
		result: clearedAt ? `${closed} after ${timeBetween(openedAt, clearedAt)}` : "Never cleared",
		late: late || (clearedAt !== null && clearedAt > report.endedAt),
	}
}

function missingFinding(report: Report, { mark, find }: MissingReport): Finding {
	return {
		id: mark.id,
		subject: mark.studentName,
		detail: dotted(timeDuring(report, mark.markedAt), mark.roomName, mark.markedByName),
		result: find
			? `Marked ${find.status} after ${timeBetween(mark.markedAt, find.markedAt)} by ${find.markedByName}`
			: "Never marked as found",
		late: mark.late || !!find?.late,
	}
}

function unreachedFinding(report: Report, { userId, userName, roomName, emailedAt, reachedAt }: RollEntry): Finding {
	return {
		id: userId,
		subject: userName,
		detail: roomName ?? "No room",
		result: dotted(
			emailedAt && `E-mailed at ${timeDuring(report, emailedAt)}`,
			reachedAt && `Reached at ${timeDuring(report, reachedAt)}`,
		),
		late: reachedAt !== null,
	}
}

function roomFinding(report: Report, { roomId, roomName, staffNames, lateReplyAt }: SilentRoom): Finding {
	const result = lateReplyAt ? `Replied at ${timeDuring(report, lateReplyAt)}` : ""
	return { id: roomId, subject: roomName, detail: staffNames.join(", "), result, late: lateReplyAt !== null }
}

function unmarkedFinding(report: Report, { id, name, grade, lateMark }: UnmarkedStudent): Finding {
	const result = lateMark ? `Marked ${lateMark.status} at ${timeDuring(report, lateMark.markedAt)}` : ""
	return { id, subject: name, detail: grade && `Grade ${grade}`, result, late: lateMark !== null }
}

/** The lists of a report, in the words that the screen, the page and the spreadsheet share. */
export function findingsOf(report: Report): Record<"help" | "missing" | "unreached" | "rooms" | "unmarked", Findings> {
	const erased = report.purgedAt && "Students' details have been erased."
	return {
		help: {
			title: "Help requests",
			columns: ["Request", "Asked", "Outcome"],
			whenNone: "Nobody asked for help.",
			rows: report.helpRequests.map((request) => helpFinding(report, request)),
		},
		missing: {
			title: "Students reported missing",
			columns: ["Student", "Reported", "Outcome"],
			whenNone: erased ?? "Nobody was reported missing.",
			rows: report.missing.map((missing) => missingFinding(report, missing)),
		},
		unreached: {
			title: "Staff not reached",
			columns: ["Name", "Room", "What followed"],
			whenNone: "Everyone was reached.",
			rows: report.unreached.map((person) => unreachedFinding(report, person)),
		},
		rooms: {
			title: "Rooms that never replied",
			columns: ["Room", "Staff", "What followed"],
			whenNone: "Every room with staff in it replied.",
			rows: report.silentRooms.map((room) => roomFinding(report, room)),
		},
		unmarked: {
			title: "Students never marked",
			columns: ["Student", "Grade", "What followed"],
			whenNone: erased ?? "Nobody was left unmarked.",
			rows: report.unmarked.map((student) => unmarkedFinding(report, student)),
		},
	}
}
