import { dotted } from "@musterbell/core/lib/words"
import type { SchoolClass } from "@musterbell/core/model/schoolClass"
import type { Student } from "@musterbell/core/model/student"
import type { Choice, SchoolRecords } from "../types/setup"

// How records read in Setup's pickers and lists.

/** Looks up the label of a record that another one refers to. */
export function labelsOf(choices: Choice[]): (id: string | null) => string | undefined {
	const labels = new Map<string | null, string>(choices.map(({ value, label }) => [value, label]))
	return (id) => labels.get(id)
}

export function gradeWords({ grade }: Student): string {
	return grade && `Grade ${grade}`
}

export function periodWords({ period }: SchoolClass): string | null {
	return period && (/^\d/.test(period) ? `Period ${period}` : period)
}

export function floorChoices({ floors }: SchoolRecords): Choice[] {
	return floors.map(({ id, label }) => ({ value: id, label }))
}

export function roomChoices(records: SchoolRecords): Choice[] {
	const floorLabel = labelsOf(floorChoices(records))
	return records.rooms.map(({ id, name, floorId }) => ({ value: id, label: name, detail: floorLabel(floorId) }))
}

export function staffChoices({ staff }: SchoolRecords): Choice[] {
	return staff.map(({ id, name, email }) => ({ value: id, label: name, detail: email }))
}

export function studentChoices({ students }: SchoolRecords): Choice[] {
	return students.map((student) => ({ value: student.id, label: student.name, detail: gradeWords(student) }))
}

export function classChoices(records: SchoolRecords): Choice[] {
	const teacherName = labelsOf(staffChoices(records))
	return records.classes.map((each) => ({
		value: each.id,
		label: each.name,
		detail: dotted(periodWords(each), teacherName(each.teacherId)),
	}))
}
