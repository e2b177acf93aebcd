import { type MarkFields, markFields } from "../contract/attendance"
import type { AttendanceEntry, AttendanceStatus, Mark } from "../model/attendance"
import type { SchoolClass } from "../model/schoolClass"
import type { Student } from "../model/student"
import { missingMarkIds, missingMarks, standingMarks } from "./studentStatus"

/** What someone has entered on a sheet and not yet sent, by student. */
export type Edits = Record<string, MarkFields | undefined>

export interface SheetRow {
	student: Student
	inClass: boolean
	/** What the row shows. */
	status: AttendanceStatus | null
	/** Where the student stands, as far as this person knows. */
	entry?: AttendanceEntry
	/** What this person last sent, while it stands. */
	sent?: Mark
	/** What Send will submit. */
	edit?: MarkFields
	/** The missing marks that Send will leave unanswered. */
	reports: Mark[]
}

interface SheetSources {
	userId: string
	roster: Student[]
	schoolClass: SchoolClass | undefined
	attendance: AttendanceEntry[]
	edits: Edits
	preMarked: boolean
}

const plainPresent: MarkFields = { status: "present" }

function isNews(edit: MarkFields, { entry, sent }: Pick<SheetRow, "entry" | "sent">): boolean {
	const answersAReport = !!entry && missingMarkIds(entry).some((id) => edit.resolves?.includes(id))
	// A row filled in before the person's own report must not go out as a sighting.
	if (sent?.status === "missing") return answersAReport
	return answersAReport || edit.status !== sent?.status || (edit.location ?? null) !== sent.location
}

/** The class, under any students whom this person has added to it. */
export function sheetRows({ userId, roster, schoolClass, attendance, edits, preMarked }: SheetSources): SheetRow[] {
	const entries = new Map(attendance.map((entry) => [entry.studentId, entry]))
	const members = new Set(schoolClass?.studentIds)

	const rows = roster.flatMap((student): SheetRow | [] => {
		const entry = entries.get(student.id)
		const sent = entry && standingMarks(entry).find((mark) => mark.markedBy === userId)
		const entered = edits[student.id]
		const inClass = members.has(student.id)
		if (!inClass && !entered && sent?.classId !== (schoolClass?.id ?? null)) return []

		const known = sent?.status ?? (entry?.wasMissing ? entry.status : null)
		const said = entered ?? (preMarked && !known ? plainPresent : undefined)
		const edit = said && isNews(said, { entry, sent }) ? said : undefined
		const reports = entry ? missingMarks(entry).filter(({ id }) => !edit?.resolves?.includes(id)) : []
		const status = reports.length > 0 ? "missing" : (edit?.status ?? known)
		return { student, inClass, status, entry, sent, edit, reports }
	})
	return rows.sort((a, b) => Number(a.inClass) - Number(b.inClass))
}

/** It fills the empty rows alone, and answers no report: nobody is made present by accident. */
export function markAllPresent(rows: SheetRow[]): Edits {
	return Object.fromEntries(rows.filter(({ status }) => !status).map(({ student }) => [student.id, plainPresent]))
}

/** An edit that says nothing new is not kept, or it would speak again once the student had been found. */
function edited(row: SheetRow, edit: MarkFields): Edits {
	return { [row.student.id]: isNews(edit, row) ? edit : undefined }
}

/** Changing one row is deliberate, so it answers the reports that the person can see at that moment. */
export function changeStatus(row: SheetRow, status: AttendanceStatus): Edits {
	const resolves = row.entry && status !== "missing" ? missingMarkIds(row.entry) : []
	const location = status === "elsewhere" ? (row.edit?.location ?? row.sent?.location) : null
	return edited(row, { status, location, resolves })
}

export function changeLocation(row: SheetRow, location: string): Edits {
	return edited(row, { ...row.edit, status: "elsewhere", location })
}

/** Why the server would refuse this row. */
export function faultIn({ edit }: SheetRow): string | undefined {
	return edit && markFields.safeParse(edit).error?.issues[0]?.message
}
