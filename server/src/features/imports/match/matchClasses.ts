import { randomUUID } from "node:crypto"
import { classBody } from "@musterbell/core/contract/setup"
import { idKey, nameKey } from "@musterbell/core/rules/matchKeys"
import type { Reading } from "../read/readRoster"
import type { Roster } from "../read/roster"
import type { Row } from "../read/rows"
import { absentFrom } from "./absent"
import { betterSpelling, faultIn, faultInId } from "./checks"
import { draftClasses, type ClassDraft, type Mention } from "./classDrafts"
import { watchClassLimits } from "./classLimits"
import { droppedIn, listedIn, membersAfter, strangersIn, type Membership } from "./classMembers"
import type { Finder } from "./finder"
import { Ledger, quoted } from "./ledger"
import type { MatchedRooms } from "./matchRooms"
import type { MatchedStaff } from "./matchStaff"
import type { MatchedStudents } from "./matchStudents"
import { pairUp, type Likeness } from "./pairUp"
import type { ClassRecord } from "./records"

interface Context extends Pick<Reading, "deltas" | "names"> {
	students: MatchedStudents
	staff: MatchedStaff
	rooms: MatchedRooms
}

export function matchClasses(roster: Roster, records: ClassRecord[], context: Context): Ledger<ClassRecord> {
	const { students, staff, rooms, deltas } = context
	const ledger = new Ledger<ClassRecord>()
	const admitted = roster.students.filter((row) => students.idOfRow.has(row))
	const drafts = draftClasses({ ...roster, students: admitted }, staff.finder)
	const teaching = membership(drafts, "teachers", staff.finder, context)
	const learning = membership(drafts, "students", students.finder, context)
	const teacherOfRow = new Map(drafts.map(({ row, teachers }) => [row, listedIn(teachers, teaching)[0]]))
	const pairs = pairUp([...teacherOfRow.keys()], records, likenesses(teacherOfRow))
	const faultInMembers = watchClassLimits(records)

	for (const draft of drafts) {
		const { row } = draft
		const before = pairs.get(row)
		// A teacher whom the office chose stays for as long as the files offer nobody that we know.
		const offered = teacherOfRow.get(row)
		const kept =
			before?.teacherId && !droppedIn(draft.teachers, teaching).has(before.teacherId) ? before.teacherId : null
		const teacherId = (deltas.enrolments ? (kept ?? offered) : (offered ?? kept)) ?? null
		const members = {
			coTeacherIds: membersAfter(before?.coTeacherIds ?? [], draft.teachers, teaching).filter((id) => id !== teacherId),
			studentIds: membersAfter(before?.studentIds ?? [], draft.students, learning),
		}
		const name = row.className ? betterSpelling(row.className, before?.name) : (before?.name ?? "")
		const fault = faultInClass(row, before) ?? faultInMembers({ name, ...members }, before)
		if (fault) {
			ledger.leaveOut(row, fault)
			continue
		}
		ledger.enter(before, {
			id: before?.id ?? randomUUID(),
			sourceId: before?.sourceId ?? (row.classId || null),
			name,
			period: row.period || (before?.period ?? null),
			roomId: rooms.idOf(row) ?? before?.roomId ?? null,
			teacherId,
			...members,
		})
		for (const stranger of strangersIn(draft.teachers, teaching)) {
			ledger.report(stranger.row, `${notFound(stranger, "staff", context)}, so ${quoted(name)} comes in without them.`)
		}
		for (const stranger of strangersIn(draft.students, learning)) {
			ledger.report(stranger.row, `${notFound(stranger, "students", context)}, and is left out of ${quoted(name)}.`)
		}
	}
	ledger.absent = absentFrom(roster.classes, { records, pairs, isDelta: deltas.classes })
	return ledger
}

function membership(drafts: ClassDraft[], part: "teachers" | "students", finder: Finder, context: Context): Membership {
	const ids = new Map<Mention, string>()
	for (const mention of drafts.flatMap((draft) => draft[part])) {
		const id = mention.sourceId ? finder.find(mention) : context.students.idOfRow.get(mention.row)
		if (id) ids.set(mention, id)
	}
	const mentioned = new Set(ids.values())
	return { ids, stays: (id) => context.deltas.enrolments || !(finder.listed.has(id) || mentioned.has(id)) }
}

function likenesses(teacherOfRow: Map<Row, string | undefined>): Likeness<ClassRecord>[] {
	const slot = (name?: string, period?: string | null): string => `${nameKey(name)}|${idKey(period)}`
	const rowSlot = (row: Row): string => slot(row.className, row.period)
	const recordSlot = (record: ClassRecord): string => slot(record.name, record.period)
	const byName = (row: (row: Row) => string, record: (record: ClassRecord) => string): Likeness<ClassRecord>[] => [
		{ row, record: (each) => (each.sourceId ? null : record(each)) },
		{ row: (each) => (each.classId ? undefined : row(each)), record },
	]
	return [
		{ row: ({ classId }) => classId, record: ({ sourceId }) => sourceId },
		{ row: ({ classId }) => idKey(classId), record: ({ sourceId }) => idKey(sourceId) },
		...byName(
			(row) => `${rowSlot(row)}|${teacherOfRow.get(row) ?? null}`,
			(record) => `${recordSlot(record)}|${record.teacherId}`,
		),
		...byName(rowSlot, recordSlot),
	]
}

function faultInClass(row: Row, before: ClassRecord | undefined): string | undefined {
	if (row.fault) return row.fault
	if (!row.className && !before) {
		return row.personId ? `No class has the id ${quoted(row.classId)}.` : "This row names no class."
	}
	const { name, period } = classBody.shape
	return faultIn("class", name, row.className) ?? faultIn("period", period, row.period) ?? faultInId(row.classId)
}

function notFound({ name, sourceId }: Mention, among: string, { names }: Context): string {
	const doubt = name?.includes(" ") ? ", or not the only one of that name" : ""
	return `${quoted(name || names.get(sourceId) || sourceId)} is not among this school's ${among}${doubt}`
}
