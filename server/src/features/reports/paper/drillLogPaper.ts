import { noteKinds, noteNames } from "@musterbell/core/model/incident"
import type { DrillLog, LoggedDrill } from "@musterbell/core/model/report"
import { timeBetween } from "@musterbell/core/reports/duration"
import { drillLogFileName, incidentName, outcomeWords } from "@musterbell/core/reports/reportWords"
import { schoolYearName } from "@musterbell/core/reports/schoolYear"
import { alertNames } from "@musterbell/core/rules/announcement"
import { timeOfDay, wallClock } from "@musterbell/core/rules/schoolTime"
import type { Cell, Paper, Table } from "./paper"

function notesOf(drill: LoggedDrill): string {
	const notes = noteKinds.map((kind) => drill.notes[kind] && `${noteNames[kind]}: ${drill.notes[kind]}`)
	return [drill.outcome !== "resolved" && outcomeWords(drill), ...notes].filter(Boolean).join("\n")
}

const columns: [heading: string, width: number, cell: (drill: LoggedDrill) => Cell][] = [
	["Date", 9, ({ startedAt, timeZone }) => wallClock(startedAt, timeZone).format("YYYY-MM-DD")],
	["Time", 8, ({ startedAt, timeZone }) => timeOfDay(startedAt, timeZone)],
	["Type", 10, (drill) => incidentName({ ...drill, isDrill: false })],
	["Run by", 12, ({ senderName }) => senderName],
	["Staff reached", 7, ({ staff }) => staff.reached],
	["Staff total", 5, ({ staff }) => staff.total],
	["Students counted", 7.5, ({ students }) => students.accountedFor],
	["Students total", 7.5, ({ students }) => students.total],
	["Duration", 9, ({ startedAt, endedAt }) => timeBetween(startedAt, endedAt)],
	["Notes", 25, notesOf],
]

export function drillLogPaper(log: DrillLog): Paper {
	const drills: Table = {
		whenNone: "No drills were held in this school year.",
		columns: columns.map(([heading, width]) => [heading, width]),
		rows: log.drills.map((drill) => columns.map(([, , cell]) => cell(drill))),
	}
	const totals: Table = {
		title: "Totals by type",
		whenNone: "",
		columns: [
			["Type", 20],
			["Drills", 7],
		],
		rows: [...log.totals.map(({ type, count }) => [alertNames[type], count]), ["All drills", log.drills.length]],
	}
	return {
		fileName: drillLogFileName(log),
		title: `Drill log ${schoolYearName(log.year)}`,
		subtitle: log.schoolName,
		timeZone: log.timeZone,
		orientation: "landscape",
		facts: [],
		tables: [drills, totals],
		attestation: "I confirm that these drills were held as recorded.",
	}
}
