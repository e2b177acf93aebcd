import { type ImportKind, importKinds, missingColumn } from "@musterbell/core/contract/imports"
import { type Columns, findColumns, type Header } from "./header"

const kindWords: Record<ImportKind, RegExp> = {
	students: /student|pupil|learner/,
	staff: /staff|teacher|employee|faculty/,
	classes: /class(?!room)|section|course/,
	rooms: /room/,
}
const familyWords = /guardian|parent|relationship|contacts/

/** What a flat file lists. When two readings are as good, it does not guess. */
export function guessKind(fileName: string, header: Header): ImportKind | undefined {
	const [best, second] = importKinds
		.map((kind) => ({ kind, fit: fitOf(kind, header, fileName) }))
		.sort((one, other) => other.fit - one.fit)
	return best && second && best.fit > second.fit ? best.kind : undefined
}

export function mentions(header: Header, kind: ImportKind): boolean {
	return kindWords[kind].test(header.keys.join())
}

function fitOf(kind: ImportKind, header: Header, fileName: string): number {
	const columns = findColumns(header, kind)
	if (missingColumn(kind, columns) || familyWords.test(fileName)) return 0
	const known = Object.keys(columns).length
	if (isNamedFor(kind, header, fileName)) return known + 2
	return looksLike(kind, columns, header) ? known : 0
}

/** A list of children is often named after where they belong: "Room 12", "Class 4B", "Teacher rosters". */
function isNamedFor(kind: ImportKind, header: Header, fileName: string): boolean {
	if (!kindWords[kind].test(fileName)) return false
	const asStudents = findColumns(header, "students")
	if (kind === "students" || !asStudents.grade || missingColumn("students", asStudents)) return true
	return kind === "staff" ? !mentions(header, "students") : /classes|sections|courses|rooms/.test(fileName)
}

/** A name alone could be anyone's, and a guess must not give accounts to children or their parents. */
function looksLike(kind: ImportKind, columns: Columns, header: Header): boolean {
	const headings = header.keys.join()
	const hasGrades = !!findColumns(header, "students").grade
	const hasMemberLists = /(^|,)student(s|names|ids)(,|$)/.test(headings)
	switch (kind) {
		case "students":
			if (hasMemberLists && columns.className) return false
			return hasGrades || (mentions(header, "students") && !mentions(header, "classes"))
		case "staff":
			if (mentions(header, "students") || familyWords.test(headings)) return false
			return !hasGrades || !!columns.role || mentions(header, "staff")
		case "classes":
			// Read as students, such a file brings in both the children and their classes.
			if (hasGrades && !hasMemberLists && (columns.studentName || columns.lastName)) return false
			return mentions(header, "classes") || !!columns.period
		case "rooms":
			return !!columns.floor || (mentions(header, "rooms") && !/(^|,)(first|last)?name(,|$)/.test(headings))
	}
}
