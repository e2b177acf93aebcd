import { randomUUID } from "node:crypto"
import { studentBody } from "@musterbell/core/contract/setup"
import { idKey, nameKey } from "@musterbell/core/rules/matchKeys"
import { hasLeft, isDeleted, type Row } from "../read/rows"
import { absentFrom } from "./absent"
import { betterSpelling, faultIn, faultInPerson } from "./checks"
import { Finder } from "./finder"
import { foldStudents, nameAndGrade } from "./foldStudents"
import { Ledger, quoted } from "./ledger"
import { pairUp, type Likeness } from "./pairUp"
import type { StudentRecord } from "./records"

export interface MatchedStudents {
	ledger: Ledger<StudentRecord>
	finder: Finder
	/** The student of each row that came in. */
	idOfRow: Map<Row, string>
}

/** Two students with different ids are never the same, whatever their names. */
const likenesses: Likeness<StudentRecord>[] = [
	{ row: ({ id }) => id, record: ({ sourceId }) => sourceId },
	{ row: ({ id }) => idKey(id), record: ({ sourceId }) => idKey(sourceId) },
	{ row: nameAndGrade, record: (student) => (student.sourceId ? null : nameAndGrade(student)) },
	{ row: (row) => (row.id ? undefined : nameAndGrade(row)), record: nameAndGrade },
	{ row: ({ id, name, grade }) => (id || grade ? undefined : nameKey(name)), record: ({ name }) => nameKey(name) },
]

export function matchStudents(rows: Row[], records: StudentRecord[], isDelta: boolean): MatchedStudents {
	const matched: MatchedStudents = { ledger: new Ledger(), finder: new Finder(), idOfRow: new Map() }
	const { ledger, finder, idOfRow } = matched
	for (const row of rows.filter(hasLeft)) ledger.leaveOut(row, `${quoted(row.name)} is marked as no longer enrolled.`)
	const enrolled = rows.filter((row) => !isDeleted(row) && !hasLeft(row))
	const folded = foldStudents(enrolled, (row, message) => ledger.report(row, message))
	const pairs = pairUp([...folded.keys()], records, likenesses)
	for (const student of records) finder.add(student.id, student)

	for (const [row, ownRows] of folded) {
		const fault = faultInPerson(row, studentBody.shape.name) ?? faultIn("grade", studentBody.shape.grade, row.grade)
		if (fault) {
			ledger.leaveOut(row, fault)
			continue
		}
		const student = studentFrom(row, pairs.get(row))
		ledger.enter(pairs.get(row), student)
		finder.add(student.id, student)
		finder.listed.add(student.id)
		for (const own of ownRows) idOfRow.set(own, student.id)
	}
	ledger.absent = absentFrom(rows, { records, pairs, isDelta })
	return matched
}

function studentFrom(row: Row, before: StudentRecord | undefined): StudentRecord {
	return {
		id: before?.id ?? randomUUID(),
		sourceId: before?.sourceId ?? (row.id || null),
		name: betterSpelling(row.name ?? "", before?.name),
		grade: row.grade || (before?.grade ?? ""),
	}
}
