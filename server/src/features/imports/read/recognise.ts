import { basename } from "node:path"
import { missingColumn, type FileMapping } from "@musterbell/core/contract/imports"
import { guessKind, mentions } from "./guessKind"
import { findColumns, type Columns, type Header } from "./header"
import { UnreadableFiles } from "./sheet"
import type { Layout } from "./spellings"

export interface Form {
	layout: Layout
	columns: Columns
	standard?: "oneRoster" | "clever"
}

/** The files of the two standards, each known by headings that no other has together. */
const standardFiles: { standard: Form["standard"]; layout: Layout; has: string[] }[] = [
	{ standard: "oneRoster", layout: "users", has: ["sourcedid", "givenname", "familyname"] },
	{ standard: "oneRoster", layout: "enrolments", has: ["classsourcedid", "usersourcedid", "role"] },
	{ standard: "oneRoster", layout: "roles", has: ["usersourcedid", "role", "orgsourcedid"] },
	{ standard: "oneRoster", layout: "classes", has: ["sourcedid", "title", "schoolsourcedid"] },
	{ standard: "oneRoster", layout: "schools", has: ["sourcedid", "name", "type"] },
	{ standard: "oneRoster", layout: "manifest", has: ["propertyname", "value"] },
	{ standard: "clever", layout: "classes", has: ["schoolid", "sectionid", "teacherid"] },
]

/** What a sheet holds, by its headings and then its name. About an unknown one, the person is asked. */
export function recognise(name: string, header: Header): Form | "ignore" | "unknown" {
	const has = (key: string): boolean => header.keys.includes(key)
	const read = (layout: Layout, standard?: Form["standard"]): Form => ({
		layout,
		standard,
		columns: findColumns(header, layout),
	})

	// OneRoster's gradebook files have a title and a school too, but they belong to a class.
	const isGradebook = has("classsourcedid") && has("title")
	const standardFile = standardFiles.find((file) => file.has.every(has))
	if (standardFile && !isGradebook) return read(standardFile.layout, standardFile.standard)
	if (has("sourcedid") && /^(users|classes|enrollments|roles)\.csv$/i.test(basename(name))) {
		throw new UnreadableFiles(`${name} lacks a column that OneRoster requires. Export it again.`)
	}
	if (has("sourcedid")) return "ignore"

	const kind = guessKind(basename(name).toLowerCase(), header)
	if (kind) return read(kind)

	const enrolments = read("enrolments", "clever")
	if (enrolments.columns.classId && enrolments.columns.personId) return enrolments
	const listsSchools = has("schoolid") && has("schoolname") && !mentions(header, "students")
	return listsSchools ? read("schools", "clever") : "unknown"
}

/** The form that the person chose. Columns that only student systems write, such as a status, still count. */
export function applyMapping(name: string, header: Header, { kind, columns: chosen }: FileMapping): Form | "ignore" {
	if (kind === "ignore") return kind
	const missing = missingColumn(kind, chosen)
	if (missing) throw new UnreadableFiles(`${name}: ${missing}`)
	const { status, enrollStatus, teacherId } = findColumns(header, kind)
	const columns: Columns = { status, enrollStatus, teacherId }
	for (const [field, heading] of Object.entries(chosen) as [keyof typeof chosen, string][]) {
		const place = header.headings.indexOf(heading)
		if (place === -1) throw new UnreadableFiles(`${name} has no column called “${heading}”.`)
		columns[field] = [place]
	}
	return { layout: kind, columns }
}
