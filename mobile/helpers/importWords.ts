import type { ImportedFile, ImportField, ImportKind, Listing } from "@musterbell/core/contract/imports"
import { counted } from "@musterbell/core/lib/words"
import type { IconName } from "../components/ui/Icon"
import { recordNouns } from "./recordNouns"

const nouns = { ...recordNouns, staff: { ...recordNouns.users, one: "member of staff", many: "staff" } }

export const fileKindLook: Record<ImportedFile["kind"], { title: string; icon: IconName }> = {
	...nouns,
	standard: { title: "From a student system", icon: "albums" },
	ignore: { title: "Not needed", icon: "remove-circle-outline" },
	empty: { title: "Has no rows", icon: "warning" },
	unknown: { title: "Tell us what its columns are", icon: "help" },
}

export const fieldLabels: Record<ImportField, string> = {
	name: "Full name",
	firstName: "First name",
	lastName: "Last name",
	id: "ID",
	grade: "Grade",
	email: "E-mail",
	role: "Role",
	className: "Class",
	classId: "Class ID",
	teacher: "Teacher",
	coTeachers: "Co-teachers",
	period: "Period",
	studentId: "Student ID",
	studentName: "Student name",
	room: "Room",
	floor: "Floor",
	school: "School",
}

/** Without the zip or workbook that it came in. */
export function shortFileName(name: string): string {
	return name.slice(name.lastIndexOf("/") + 1)
}

export function isPartOf(name: string, upload: { name: string }): boolean {
	return name.split("/")[0] === upload.name
}

export function countOf(count: number, kind: ImportKind): string {
	return counted(count, nouns[kind].one, nouns[kind].many)
}

/** "7", or "First 200 of 1,504" */
export function listingCount({ count, first }: Listing<unknown>): string {
	const all = count.toLocaleString("en")
	return first.length < count ? `First ${first.length} of ${all}` : all
}
