import { extname } from "node:path"
import type { Upload } from "../../../http/uploads"
import type { Allowance } from "./allowance"
import { openCsv } from "./csv"
import { UnreadableFiles, type Sheet } from "./sheet"
import { openXlsx } from "./xlsx"
import { unzip } from "./zip"

const textExtensions = [".csv", ".tsv", ".tab", ".txt", ".text", ""]
const otherSpreadsheets = [".xls", ".xlsb", ".xlsm", ".ods", ".numbers"]

/** The sheets in a file. Anything that is no kind of table has none. */
export async function openUpload(upload: Upload, allowance: Allowance): Promise<Sheet[]> {
	const extension = extname(upload.name).toLowerCase()
	if (textExtensions.includes(extension)) return [openCsv(upload, allowance)]
	if (extension === ".xlsx") return orRefuse(openXlsx(upload, allowance), `${upload.name} is not an XLSX workbook`)
	if (extension === ".zip") return orRefuse(openZip(upload, allowance), `${upload.name} is not a zip file`)
	if (otherSpreadsheets.includes(extension)) {
		throw new UnreadableFiles(`${upload.name} is in a format that we cannot read. Save it as XLSX or CSV UTF-8.`)
	}
	return []
}

async function openZip(upload: Upload, allowance: Allowance): Promise<Sheet[]> {
	const sheets: Sheet[] = []
	for (const file of await unzip(upload, allowance, isTable)) sheets.push(...(await openUpload(file, allowance)))
	return sheets
}

/** macOS and Excel leave hidden twins beside the real files. */
function isTable(path: string): boolean {
	return /\.(csv|tsv|xlsx)$/i.test(path) && !/(^|\/)(\._|~\$)/.test(path)
}

async function orRefuse(opening: Promise<Sheet[]>, claim: string): Promise<Sheet[]> {
	try {
		return await opening
	} catch (error) {
		if (error instanceof UnreadableFiles) throw error
		throw new UnreadableFiles(`${claim}, or it is damaged or locked with a password. Export it again.`)
	}
}
