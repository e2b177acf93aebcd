import { importFields, importKinds, type ImportedFile, type ImportOptions } from "@musterbell/core/contract/imports"
import type { Upload } from "../../../http/uploads"
import { createAllowance } from "./allowance"
import { findHeader, type Header } from "./header"
import { openUpload } from "./openUpload"
import { applyMapping, recognise, type Form } from "./recognise"
import { readRows, type Row } from "./rows"
import type { Sheet } from "./sheet"
import type { Layout } from "./spellings"

export interface ReadFile {
	file: ImportedFile
	layout?: Layout
	rows: Row[]
}

export async function readFiles(uploads: Upload[], mapping: ImportOptions["mapping"]): Promise<ReadFile[]> {
	const allowance = createAllowance()
	const read: ReadFile[] = []
	for (const upload of uploads) {
		const sheets = await openUpload(upload, allowance)
		if (sheets.length === 0) read.push({ file: described(upload.name, "ignore"), rows: [] })
		for (const sheet of sheets) read.push(readSheet(sheet, mapping))
	}
	// A student system's export comes with files that nobody should be asked about.
	if (read.some(({ file }) => file.kind === "standard") && read.some(({ layout }) => isOfStudents(layout))) {
		for (const { file } of read) if (file.kind === "unknown") Object.assign(file, { kind: "ignore", examples: [] })
	}
	return read
}

function isOfStudents(layout?: Layout): boolean {
	return layout === "users" || layout === "students"
}

function readSheet(sheet: Sheet, mapping: ImportOptions["mapping"]): ReadFile {
	const header = findHeader(sheet.top)
	const chosen = Object.hasOwn(mapping, sheet.name) ? mapping[sheet.name] : undefined
	const form = chosen ? applyMapping(sheet.name, header, chosen) : recognise(sheet.name, header)
	if (form === "ignore") return { file: described(sheet.name, form, chosen && header), rows: [] }
	if (form === "unknown") return { file: describedByExample(sheet, header), rows: [] }

	const rows = readRows(sheet, header, form)
	// Clever numbers its staff and its teachers separately, so the same id can be two people.
	if (form.layout === "staff" && header.keys.includes("schoolid") && header.keys.some(isCleverStaffHeading)) {
		for (const row of rows) row.id &&= `staff:${row.id}`
	}
	return { file: describedByForm(sheet.name, header, form), layout: form.layout, rows }
}

function isCleverStaffHeading(key: string): boolean {
	return key === "staffemail" || key === "adminemail"
}

function described(name: string, kind: ImportedFile["kind"], header?: Header): ImportedFile {
	return { name, kind, headings: header?.headings ?? [], examples: [], columns: {} }
}

function describedByExample(sheet: Sheet, header: Header): ImportedFile {
	const examples = header.headings.map(() => "")
	sheet.eachRow((cells, row) => {
		if (row <= header.row) return
		cells.slice(0, examples.length).forEach((cell, place) => (examples[place] ||= cell.trim().slice(0, 40)))
	})
	return { ...described(sheet.name, examples.some(Boolean) ? "unknown" : "ignore", header), examples }
}

function describedByForm(name: string, header: Header, form: Form): ImportedFile {
	const kind = importKinds.find((candidate) => candidate === form.layout)
	if (!kind || form.standard) return described(name, "standard")
	const file = described(name, kind, header)
	for (const field of importFields[kind]) {
		const [place] = form.columns[field] ?? []
		if (place !== undefined) file.columns[field] = header.headings[place]
	}
	return file
}
