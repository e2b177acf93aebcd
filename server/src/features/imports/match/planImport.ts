import type { ImportKind, ImportOutcome } from "@musterbell/core/contract/imports"
import { idKey } from "@musterbell/core/rules/matchKeys"
import type { Reading } from "../read/readRoster"
import type { Roster } from "../read/roster"
import { isDeleted } from "../read/rows"
import { quoted, type Ledger } from "./ledger"
import { matchClasses } from "./matchClasses"
import { matchRooms } from "./matchRooms"
import { matchStaff } from "./matchStaff"
import { matchStudents } from "./matchStudents"
import type { FloorRecord, SchoolRecords } from "./records"
import { listing, summarise } from "./summarise"

interface Writes<Item> {
	add: Item[]
	change: (Partial<Item> & { id: string })[]
	remove: string[]
}

export interface ImportPlan {
	preview: ImportOutcome
	floors: FloorRecord[]
	writes: { [Kind in ImportKind]: Writes<SchoolRecords[Kind][number]> }
}

/** Works out what the roster would add, change and remove. It touches nothing. */
export function planImport(reading: Reading, school: SchoolRecords, remove: ImportKind[]): ImportPlan {
	const { deltas, names } = reading
	const roster = withKnownRoles(reading, school)
	const rooms = matchRooms(roster.rooms, school)
	const students = matchStudents(roster.students, school.students, deltas.people)
	const staff = matchStaff(roster.staff, school, rooms, deltas.people)
	const classes = matchClasses(roster, school.classes, { students, staff, rooms, deltas, names })
	rooms.ledger.absent = rooms.absent()
	for (const row of roster.users.filter((user) => !isDeleted(user))) {
		students.ledger.report(
			row,
			`Left out. ${quoted(row.name)} has no role that we know. In OneRoster 1.2, roles are in roles.csv.`,
		)
	}

	const problems = [students.ledger, staff.ledger, classes, rooms.ledger]
		.flatMap((ledger) => ledger.problems)
		.sort((one, other) => (one.file === other.file ? one.row - other.row : one.file < other.file ? -1 : 1))
	const removes = (kind: ImportKind): boolean => remove.includes(kind)
	return {
		preview: {
			status: "preview",
			files: reading.files,
			school: reading.school,
			problems: listing(problems, (problem) => problem),
			summary: {
				students: summarise(students.ledger, removes("students")),
				staff: summarise(staff.ledger, removes("staff")),
				classes: summarise(classes, removes("classes")),
				rooms: summarise(rooms.ledger, removes("rooms")),
			},
		},
		floors: rooms.addedFloors,
		writes: {
			students: writesOf(students.ledger, removes("students")),
			staff: writesOf(staff.ledger, removes("staff")),
			classes: writesOf(classes, removes("classes")),
			rooms: writesOf(rooms.ledger, removes("rooms")),
		},
	}
}

/** In a delta, someone whose role goes unsaid is what they already are in the school. */
function withKnownRoles({ roster, deltas }: Reading, school: SchoolRecords): Roster {
	if (!deltas.people) return roster
	const known = new Map<string, "students" | "staff">()
	for (const part of ["students", "staff"] as const) {
		for (const { sourceId } of school[part]) if (sourceId) known.set(idKey(sourceId), part)
	}
	const sorted: Roster = { ...roster, students: [...roster.students], staff: [...roster.staff], users: [] }
	for (const user of roster.users) sorted[known.get(idKey(user.id)) ?? "users"].push(user)
	return sorted
}

function writesOf<Item extends { id: string }>(ledger: Ledger<Item>, remove: boolean): Writes<Item> {
	return {
		add: ledger.added,
		change: ledger.changed.map(({ before, patch }) => ({ ...patch, id: before.id })),
		remove: remove ? ledger.absent.map(({ id }) => id) : [],
	}
}
