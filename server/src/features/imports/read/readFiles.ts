import { basename } from "node:path"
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
		const parts: ReadFile[] = []
		for (const sheet of await openUpload(upload, allowance)) parts.push(await readSheet(sheet, mapping))
		// One column of text in a workbook that has lists is a note about them.
		if (parts.some(({ layout }) => layout)) parts.filter(({ file }) => file.headings.length === 1).forEach(passOver)
		for (const part of parts) read.push(part)
		if (parts.length === 0) read.push({ file: described(upload.name, "ignore"), rows: [] })
	}
	// A student system's export comes with files that nobody should be asked about.
	const hasStudents = read.some(({ layout }) => layout === "users" || layout === "students")
	if (hasStudents && read.some(({ file }) => file.kind === "standard")) read.forEach(passOver)
	return read
}

function passOver({ file }: ReadFile): void {
	const isNeeded = /^(students|teachers|staff|sections|enrollments|users|classes|rooms)\b/i.test(basename(file.name))
	if (file.kind === "unknown" && !isNeeded) Object.assign(file, { kind: "ignore", examples: [] })
}

async function readSheet(sheet: Sheet, mapping: ImportOptions["mapping"]): Promise<ReadFile> {
	const header = findHeader(sheet.top)
	const chosen = Object.hasOwn(mapping, sheet.name) ? mapping[sheet.name] : undefined
	const form = chosen ? applyMapping(sheet.name, header, chosen) : recognise(sheet.name, header)
	if (form === "ignore") return { file: described(sheet.name, form, chosen && header), rows: [] }
	if (form === "unknown") return { file: await describedByExample(sheet, header), rows: [] }

	const rows = await readRows(sheet, header, form)
	if (rows.length === 0) return { file: described(sheet.name, "empty"), rows }
	// Clever numbers its staff and its teachers separately, so the same id can be two people.
	if (form.layout === "staff" && header.keys.includes("schoolid") && header.keys.some(isCleverStaffHeading)) {
		for (const row of rows) row.id &&= `${row.id} (staff)`
	}
	return { file: describedByForm(sheet.name, header, form), layout: form.layout, rows }
}

function isCleverStaffHeading(key: string): boolean {
	return key === "staffemail" || key === "adminemail"
}

function described(name: string, kind: ImportedFile["kind"], header?: Header): ImportedFile {
	return { name, kind, headings: header?.headings ?? [], examples: [], columns: {} }
}

async function describedByExample(sheet: Sheet, header: Header): Promise<ImportedFile> {
	const examples = header.headings.map(() => "")
	await sheet.eachRow((cells, row) => {
		if (row <= header.row) return
		cells.slice(0, examples.length).forEach((cell, place) => (examples[place] ||= cell.trim().slice(0, 40)))
	})
	return examples.some(Boolean)
		? { ...described(sheet.name, "unknown", header), examples }
		: described(sheet.name, "empty")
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
