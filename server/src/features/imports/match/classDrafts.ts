import { idKey, nameKey } from "@musterbell/core/rules/matchKeys"
import type { Roster } from "../read/roster"
import { isDeleted, type Row } from "../read/rows"
import { tidyName } from "../read/tidy"
import type { Finder } from "./finder"

/** A row's word for someone in a class. */
export interface Mention {
	row: Row
	sourceId?: string
	name?: string
}

/** All that the files say of one class, which may be spread over many rows. */
export interface ClassDraft {
	/** The first of them. It has no name when only enrolments speak of the class. */
	row: Row
	teachers: Mention[]
	students: Mention[]
}

export function draftClasses({ classes, students, enrolments }: Roster, staff: Finder): ClassDraft[] {
	const drafts = new Map<string, ClassDraft>()
	const ids = new Set(classes.map(({ classId }) => classId))
	const idsByKey = new Map([...ids].map((id) => [idKey(id), id]))
	const teachersByText = new Map<string, string>()

	/** One row may name a teacher, and the next give the same teacher's address. */
	function teacherOf(row: Row): string {
		const text = [row.teacherId, row.teacher].join("|")
		const teacher = teachersByText.get(text) ?? staff.find(teachersOn(row)[0] ?? {}) ?? text
		teachersByText.set(text, teacher)
		return teacher
	}

	/** The id as the classes' own file writes it, or else what tells one class from another. */
	function keyOf(row: Row): string {
		const { classId, className, period } = row
		if (!classId) return nameKey([className, period, teacherOf(row)].join("|"))
		return ids.has(classId) ? classId : (idsByKey.get(idKey(classId)) ?? classId)
	}

	function draftOf(row: Row): ClassDraft {
		const key = row.fault ? `${row.file}:${row.row}` : keyOf(row)
		const draft = drafts.get(key) ?? { row, teachers: teachersOn(row), students: [] }
		drafts.set(key, draft)
		return draft
	}

	for (const row of classes) {
		row.className ||= row.course
		if (isDeleted(row)) continue
		const draft = draftOf(row)
		for (const student of studentsOn(row)) draft.students.push(student)
	}
	for (const row of students) {
		if (row.teacher) row.className ||= `${tidyName(row.teacher)}’s class`
		if (row.className) draftOf(row).students.push({ row })
	}
	const deleted = new Set(classes.filter(isDeleted).map(keyOf))
	for (const row of enrolments) {
		if (deleted.size > 0 && deleted.has(keyOf(row))) continue
		const draft = draftOf(row)
		const mention = { row, sourceId: row.personId }
		if (/^teacher/i.test(row.role ?? "")) draft.teachers.push(mention)
		else if (!/^(administrator|aide|proctor)/i.test(row.role ?? "")) draft.students.push(mention)
	}
	for (const { teachers } of drafts.values()) teachers.sort((one, other) => rank(one) - rank(other))
	return [...drafts.values()]
}

function rank({ row }: Mention): number {
	return row.primary?.toLowerCase() === "true" ? 0 : 1
}

function teachersOn(row: Row): Mention[] {
	const [name, ...others] = listIn(row.teacher)
	const first = name || row.teacherId ? [{ row, sourceId: row.teacherId || name, name }] : []
	return [...first, ...[...others, ...listIn(row.coTeachers)].map((text) => ({ row, sourceId: text, name: text }))]
}

function studentsOn(row: Row): Mention[] {
	const ids = listIn(row.studentId)
	const names = listIn(row.studentName || row.name)
	if (ids.length === 1 && names.length === 1) return [{ row, sourceId: ids[0], name: names[0] }]
	return ids.length > 0
		? ids.map((sourceId) => ({ row, sourceId }))
		: names.map((name) => ({ row, sourceId: name, name }))
}

/** A comma parts ids and addresses, but not names, where it may stand between last and first. */
function listIn(cell = ""): string[] {
	return cell
		.split(/[@\d]/.test(cell) ? /[;|,]/ : /[;|]/)
		.map((item) => tidyName(item.trim()))
		.filter(Boolean)
}
