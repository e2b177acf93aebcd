import { idKey, nameKey } from "@musterbell/core/rules/matchKeys"
import type { Row } from "../read/rows"
import { tidyGrade } from "../read/tidy"
import { quoted } from "./ledger"

/** Above this many rows for each name, a file is a timetable, and a repeated name is the same child. */
const timetableRowsPerName = 1.4

/** A stored grade is tidied as a file's is, so that a child kept under "0" or "7th" is not added again. */
export function nameAndGrade({ name, grade = "" }: { name?: string; grade?: string }): string {
	return `${nameKey(name)}|${idKey(tidyGrade(grade))}`
}

/** Gathers each student's rows, under the first of them: a file may have one for each contact or class. */
export function foldStudents(rows: Row[], report: (row: Row, message: string) => void): Map<Row, Row[]> {
	const folded = new Map<Row, Row[]>()
	const namesakes = new Map<string, Row[]>()

	function fold(row: Row, first: Row | undefined): void {
		if (first) return void folded.get(first)?.push(row)
		folded.set(row, [row])
		if (row.fault) return
		const key = nameAndGrade(row)
		if (!namesakes.get(key)?.push(row)) namesakes.set(key, [row])
	}

	const byId = new Map<string, Row>()
	for (const row of rows) {
		if (!row.id) continue
		const first = byId.get(row.id)
		if (!first && !row.fault) byId.set(row.id, row)
		if (first && nameKey(first.name) !== nameKey(row.name)) {
			row.fault ??= `${quoted(row.name)} has the same id as ${quoted(first.name)} in row ${first.row}.`
		}
		fold(row, row.fault ? undefined : first)
	}

	const withoutId = rows.filter((row) => !row.id)
	const isTimetable = withoutId.length > new Set(withoutId.map(nameAndGrade)).size * timetableRowsPerName
	const timesListed = new Map<string, number>()
	for (const row of withoutId) {
		const key = nameAndGrade(row)
		const list = [key, row.file, ...(isTimetable ? [row.className, row.period, row.teacher] : [])].join("|")
		const earlier = timesListed.get(list) ?? 0
		timesListed.set(list, earlier + 1)
		const first = row.fault ? undefined : namesakes.get(key)?.[earlier]
		// A child too many is soon noticed. A child too few is never looked for.
		if (!first && earlier > 0 && row.name) {
			report(row, `${quoted(row.name)} is listed again in the same grade, with no id, and is taken as another student.`)
		}
		fold(row, first)
	}
	return folded
}
