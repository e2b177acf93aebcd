import { dotted } from "@musterbell/core/lib/words"
import { noteKinds, noteNames } from "@musterbell/core/model/incident"
import type { Report } from "@musterbell/core/model/report"
import { timeBetween } from "@musterbell/core/reports/duration"
import { eventWords } from "@musterbell/core/reports/eventWords"
import { type Findings, findingsOf } from "@musterbell/core/reports/findings"
import { milestones } from "@musterbell/core/reports/reachCurve"
import {
	fullDate,
	incidentName,
	milestoneWords,
	outcomeWords,
	reportFileName,
	standingWords,
	timeDuring,
} from "@musterbell/core/reports/reportWords"
import type { Paper, Table } from "./paper"

const lateWord = (late: boolean): string => (late ? "Late" : "")

function facts(report: Report): Paper["facts"] {
	const { staff, students, startedAt, endedAt } = report
	return [
		["Started", timeDuring(report, startedAt)],
		["Ended", timeDuring(report, endedAt)],
		["Duration", timeBetween(startedAt, endedAt)],
		["Outcome", outcomeWords(report)],
		["Students accounted for", `${students.accountedFor} of ${students.total}`],
		["Every student after", milestoneWords(students.allMs)],
		["Students at the end", standingWords(students) || "None on the roster"],
		["Sent by", dotted(report.senderName, report.originRoomName)],
		["Staff reached", `${staff.reached} of ${staff.total}`],
		...milestones.map(({ key, name }): [string, string] => [`${name} reached after`, milestoneWords(staff[key])]),
	]
}

function findingsTable({ title, columns: [subject, detail, result], rows, whenNone }: Findings): Table {
	return {
		title,
		whenNone,
		columns: [
			[subject, 28],
			[detail, 30],
			[result, 33],
			["After end", 9],
		],
		rows: rows.map((row) => [row.subject, row.detail, row.result, lateWord(row.late)]),
	}
}

function notesTable({ notes }: Report): Table {
	return {
		title: "Notes",
		whenNone: "None were added.",
		columns: [
			["On", 28],
			["Note", 72],
		],
		rows: noteKinds.flatMap((kind) => (notes[kind] ? [[noteNames[kind], notes[kind]]] : [])),
	}
}

function timelineTable(report: Report): Table {
	return {
		title: "Timeline",
		whenNone: "Nothing was logged.",
		columns: [
			["Time", 13],
			["Who", 21],
			["Where", 16],
			["What", 41],
			["After end", 9],
		],
		rows: report.timeline.map(({ at, actorName, roomName, event, late }) => {
			const { deed, detail } = eventWords(event, report.isDrill)
			return [timeDuring(report, at), actorName, roomName ?? "", dotted(deed, detail), lateWord(late)]
		}),
	}
}

export function reportPaper(report: Report): Paper {
	// When nobody took attendance this list is the whole school, so it goes last.
	const { unmarked, ...findings } = findingsOf(report)
	return {
		fileName: reportFileName(report),
		title: incidentName(report),
		subtitle: dotted(fullDate(report.startedAt, report.timeZone), report.schoolName),
		timeZone: report.timeZone,
		orientation: "portrait",
		facts: facts(report),
		curve: report.staff,
		tables: [
			notesTable(report),
			...Object.values(findings).map(findingsTable),
			timelineTable(report),
			findingsTable(unmarked),
		],
	}
}
