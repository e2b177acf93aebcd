import readWorkbook from "read-excel-file/node"
import type { Upload } from "../../../http/uploads"
import type { Allowance } from "./allowance"
import { topRows, type Sheet } from "./sheet"
import { unzip } from "./zip"

export async function openXlsx(upload: Upload, allowance: Allowance): Promise<Sheet[]> {
	// A workbook is a zip, and its reader has no limit of its own.
	await unzip(upload, allowance, (path) => /\.(xml|rels)$/.test(path))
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

function asText(cells: unknown[]): string[] {
	return cells.map((cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "")))
}
