import type { Edits } from "@musterbell/core/rules/attendanceSheet"
import type { SignIn } from "./base"
import { createDurable, type Durable } from "./durable"

/** In place of a class's id, for a sheet of just the students who are with someone. */
export const NO_CLASS = "none"

/** What a person has filled in and not yet sent. It belongs to the incident, so it outlasts a change of alert. */
export interface Draft {
	incidentId: string | null
	/** The class that they chose to take. */
	classId: string | null
	/** The sheet was opened by Students accounted for. */
	preMarked: boolean
	editsByClass: Record<string, Edits>
	/** The students ticked under Students missing. */
	toReport: string[]
}

export type Drafts = Durable<Draft>

const blank: Draft = { incidentId: null, classId: null, preMarked: false, editsByClass: {}, toReport: [] }

export function draftFor(incidentId: string, kept: Draft): Draft {
	return kept.incidentId === incidentId ? kept : blank
}

/** A report or a find is the person's latest word, so an older row on a sheet must not speak after it. */
export function withoutEditsOf(studentIds: string[], draft: Draft): Draft {
	const dropped = Object.fromEntries(studentIds.map((id) => [id, undefined]))
	const sheets = Object.entries(draft.editsByClass).map(([classId, edits]) => [classId, { ...edits, ...dropped }])
	return { ...draft, editsByClass: Object.fromEntries(sheets) }
}

export function createDrafts({ storage, user }: SignIn): Drafts {
	return createDurable(storage, `musterbell.draft.${user.id}`, blank)
}

export function classesWithEdits({ editsByClass }: Draft): string[] {
	return Object.entries(editsByClass).flatMap(([classId, edits]) => (Object.values(edits).some(Boolean) ? classId : []))
}
