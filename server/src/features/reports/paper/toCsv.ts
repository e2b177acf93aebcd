import { stringify } from "csv-stringify/sync"
import type { Cell, Paper, Table } from "./paper"

function tableRows({ title, columns, rows, whenNone }: Table): Cell[][] {
	const body = rows.length > 0 ? rows : [[whenNone]]
	return [...(title ? [[title]] : []), columns.map(([heading]) => heading), ...body]
}

/** The tables one under another. A paper with no facts opens with its main table, so that a spreadsheet can sort it. */
export function toCsv({ title, subtitle, timeZone, facts, tables }: Paper): string {
	const about = [[title, subtitle], ["Time zone", timeZone], ...facts]
	const sections = facts.length > 0 ? [about, ...tables.map(tableRows)] : [...tables.map(tableRows), about]
	const rows = sections.flatMap((section) => [[], ...section]).slice(1)

	// Strict readers refuse rows of different lengths.
	const length = Math.max(...tables.map(({ columns }) => columns.length))
	const padded = rows.map((row) => Array.from({ length }, (_, index) => row[index]))
	// Excel needs the BOM to read UTF-8. Quotes keep a cell whole where the list separator is a semicolon.
	return stringify(padded, { bom: true, escape_formulas: true, quoted_string: true, record_delimiter: "windows" })
}
