import type { ImportedFile, ImportField, ImportKind, Listing } from "@musterbell/core/contract/imports"
import type { IconName } from "../components/ui/Icon"

export const fileKindLook: Record<ImportedFile["kind"], { label: string; icon: IconName }> = {
	students: { label: "Students", icon: "school" },
	staff: { label: "Staff", icon: "people" },
	classes: { label: "Classes", icon: "book" },
	rooms: { label: "Rooms", icon: "grid" },
	standard: { label: "From a student system", icon: "albums" },
	ignore: { label: "Not needed", icon: "remove-circle-outline" },
	unknown: { label: "Tell us what its columns are", icon: "help" },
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

const singular: Record<ImportKind, string> = {
	students: "student",
	staff: "member of staff",
	classes: "class",
	rooms: "room",
}

export function countOf(count: number, kind: ImportKind): string {
	return `${count.toLocaleString("en")} ${count === 1 ? singular[kind] : kind}`
}

/** The first few, and then how many more there are. */
export function namesIn({ count, first }: Listing, most = first.length): string[] {
	const names = first.slice(0, most)
	return count > names.length ? [...names, `and ${(count - names.length).toLocaleString("en")} more`] : names
}
