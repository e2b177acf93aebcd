import type { Header } from "./header"
import type { Form } from "./recognise"
import type { Sheet } from "./sheet"
import type { Field } from "./spellings"
import { tidyGrade, tidyName, tidyNumber, tidyText } from "./tidy"

/** The cells that we need from one row. A field is undefined when the file has no such column. */
export interface Row extends Partial<Record<Field, string>> {
	file: string
	row: number
	/** Why the row cannot be trusted. */
	fault?: string
}

/** A blank, a rule such as "-----", or a hint such as "(required)". */
const filler = /^[^\p{L}\p{N}]*$|^\s*[([].*[)\]]\s*$/u
const totalsLabel = /^\s*(grand |sub-?)?totals?( (students|staff|classes|rooms|rows|records))?[\s:]*\d*$/i

export async function readRows(sheet: Sheet, header: Header, { columns }: Form): Promise<Row[]> {
	const readers = Object.entries(columns).flatMap(([field, places = []]) =>
		places.map((place) => ({ field: field as Field, read: cellReader(place) })),
	)
	const headerCells = sheet.top[header.row - 1] ?? []
	const rows: Row[] = []
	await sheet.eachRow((cells, number) => {
		// A report repeats its header on each page.
		if (number <= header.row || cells.every((cell, place) => filler.test(cell) || cell === headerCells[place])) return
		if (totalsLabel.test(cells[0] ?? "")) return
		const row: Row = { file: sheet.name, row: number, fault: faultOf(cells, headerCells.length) }
		for (const { field, read } of readers) {
			const text = read(cells)
			row[field] = row[field] && text ? `${row[field]};${text}` : row[field] || text
		}
		rows.push(tidied(row))
	})
	return rows
}

/** Most cells repeat the one above, and then share its text. */
function cellReader(place: number): (cells: string[]) => string {
	let above = ""
	let text = ""
	return (cells) => {
		const cell = cells[place] ?? ""
		if (cell !== above) text = tidyText(cell)
		above = cell
		return text
	}
}

function faultOf(cells: string[], width: number): string | undefined {
	if (cells.some((cell, place) => place >= width && cell.trim())) {
		return "This row has more cells than the header. Put quotation marks around any cell that has a comma."
	}
	if (cells.some((cell) => /^".*[\r\n]/.test(cell))) {
		return "A stray quotation mark joins this row to those below it. Remove it."
	}
}

function tidied(row: Row): Row {
	if (row.firstName && row.lastName) row.name = `${row.firstName} ${row.lastName}`
	else if (row.name) row.name = tidyName(row.name)
	else if (row.firstName || row.lastName) row.name = row.firstName || row.lastName
	if (row.grade) row.grade = tidyGrade(row.grade)
	if (row.period) row.period = tidyNumber(row.period)
	if (row.room?.includes("+")) row.room = tidyNumber(row.room)
	return row
}

/** OneRoster's word for a record that is gone. */
export function isDeleted(row: Row): boolean {
	return row.status?.toLowerCase() === "tobedeleted"
}

/** Whether the source says that this person is no longer here. PowerSchool counts those who left from 1 upwards. */
export function hasLeft(row: Row): boolean {
	return /^(inactive|withdrawn|graduated|transferred out)$/i.test(row.status ?? "") || Number(row.enrollStatus) > 0
}
