import type { ImportKind } from "@musterbell/core/contract/imports"

export const importTemplates: Record<ImportKind, string[]> = {
	students: ["Student ID", "First name", "Last name", "Grade"],
	staff: ["Name", "E-mail", "Role", "Home room"],
	classes: ["Class", "Period", "Room", "Teacher", "Co-teachers", "Student ID", "Student name"],
	rooms: ["Room", "Floor"],
}
