import { importLimits } from "@musterbell/core/contract/imports"
import readWorkbook from "read-excel-file/node"
import type { Upload } from "../../../http/uploads"
import type { Allowance } from "./allowance"
import { topRows, type Sheet } from "./sheet"
import { unzip } from "./zip"

const isXml = (path: string): boolean => /\.(xml|rels)$/.test(path)

export async function openXlsx(upload: Upload, allowance: Allowance): Promise<Sheet[]> {
	// A workbook is a zip, and its reader has no limit of its own.
	for (const { bytes } of await unzip(upload, allowance, isXml, importLimits.workbookGrowth)) {
		allowance.workbookCells(cellsSpannedBy(bytes.toString("latin1")))
	}
	const filled = (await readWorkbook(upload.bytes)).filter(({ data }) => data.length > 0)
	return filled.map(({ sheet, data }) => ({
		name: filled.length > 1 ? `${upload.name}/${sheet}` : upload.name,
		top: data.slice(0, topRows).map(asText),
		async eachRow(visit): Promise<void> {
			allowance.rows(data.length)
			data.forEach((cells, index) => visit(asText(cells), index + 1))
		},
	}))
}

/** The reader fills in every blank up to the farthest cell, so one cell in the far corner stands for billions. */
function cellsSpannedBy(xml: string): number {
	const filled = { rows: 0, columns: 0 }
	let lastRow = 0
	for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:row|c)\s[^<>]*>/g)) {
		const [, column, row = 0] = /\sr=["']([A-Z]{0,9})(\d+)/.exec(tag) ?? []
		lastRow = Math.max(lastRow, Number(row))
		// A cell that closes itself has only a style, and a whole sheet may be styled.
		if (!column || tag.endsWith("/>")) continue
		filled.rows = lastRow
		filled.columns = Math.max(filled.columns, columnNumber(column))
	}
	return Math.max(lastRow, filled.rows * filled.columns)
}

/** A is 1, and AA is 27. */
function columnNumber(letters: string): number {
	return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0)
}

function asText(cells: unknown[]): string[] {
	return cells.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "")))
}
