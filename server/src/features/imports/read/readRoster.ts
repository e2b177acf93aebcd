import type { ImportedFile, ImportOptions, ImportQuestion, SchoolInFiles } from "@musterbell/core/contract/imports"
import type { Upload } from "../../../http/uploads"
import { deltasIn, sortUsers } from "./oneRoster"
import { readFiles } from "./readFiles"
import type { Deltas, Roster } from "./roster"
import type { Row } from "./rows"
import { SchoolsInFiles } from "./schools"
import { UnreadableFiles } from "./sheet"
import type { Layout } from "./spellings"

export interface Reading {
	status: "read"
	files: ImportedFile[]
	school: SchoolInFiles | null
	roster: Roster
	deltas: Deltas
	/** Everyone in a OneRoster set, by id, so that a problem can name someone who was left out. */
	names: Map<string | undefined, string | undefined>
}

/** One school's roster from the files, or the question that has to be answered first. */
export async function readRoster(uploads: Upload[], options: ImportOptions): Promise<Reading | ImportQuestion> {
	const read = await readFiles(uploads, options.mapping)
	const files = read.map(({ file }) => file)
	if (files.some(({ kind }) => kind === "unknown")) return { status: "needsColumns", files }

	const rowsOf = (wanted: Layout): Row[] => read.flatMap(({ layout, rows }) => (layout === wanted ? rows : []))
	const people = sortUsers(rowsOf("users"), rowsOf("roles"))
	const roster: Roster = {
		students: rowsOf("students").concat(people.students),
		staff: rowsOf("staff").concat(people.staff),
		users: people.users,
		classes: rowsOf("classes"),
		rooms: rowsOf("rooms"),
		enrolments: rowsOf("enrolments"),
	}
	if (Object.values(roster).every((rows) => rows.length === 0)) {
		const where = uploads.length === 1 ? uploads[0]?.name : "these files"
		throw new UnreadableFiles(
			`There are no rows of students, staff, classes or rooms in ${where}. Add a CSV, XLSX or zip file that is not empty.`,
		)
	}

	const schools = new SchoolsInFiles(roster, rowsOf("schools"))
	if (!options.school && schools.list.length > 1) return { status: "needsSchool", files, schools: schools.list }
	const school = (options.school ? schools.find(options.school) : schools.list[0]) ?? null
	if (!school && schools.list.length > 0) throw new UnreadableFiles(`The files have no school “${options.school}”.`)
	const deltas = deltasIn(rowsOf("manifest"))
	const names = new Map(rowsOf("users").map(({ id, name }) => [id, name]))
	return { status: "read", files, school, roster: school ? schools.rosterOf(school) : roster, deltas, names }
}
