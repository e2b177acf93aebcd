import { groupBy } from "@musterbell/core/lib/groupBy"
import { idKey } from "@musterbell/core/rules/matchKeys"
import type { Deltas, Roster } from "./roster"
import { isDeleted, type Row } from "./rows"

const FAMILY = /^(guardian|parent|relative)$/i
const STUDENT = /^student$/i

/** Sorts OneRoster's users into students and staff, with a row for each school that they belong to. */
export function sortUsers(users: Row[], roles: Row[]): Pick<Roster, "students" | "staff" | "users"> {
	const sorted: ReturnType<typeof sortUsers> = { students: [], staff: [], users: [] }
	const rolesByUser = groupBy(roles, (role) => idKey(role.personId))
	for (const user of users) {
		// Version 1.2 has a file of roles; 1.1 has the role on the user's own row.
		const held = rolesByUser.get(idKey(user.id)) ?? [user]
		const isStudent = held.some((role) => STUDENT.test(role.role ?? "") && !isDeleted(role))
		for (const { role, school = "", status } of held) {
			if (FAMILY.test(role ?? "")) continue
			const list = !role ? sorted.users : isStudent || STUDENT.test(role) ? sorted.students : sorted.staff
			for (const org of school.split(",")) {
				list.push({ ...user, role: undefined, school: org.trim(), status: isDeleted(user) ? user.status : status })
			}
		}
	}
	return sorted
}

export function deltasIn(manifest: Row[]): Deltas {
	const isDelta = (file: string): boolean =>
		manifest.some(({ name, type }) => `${name}=${type}`.toLowerCase() === `file.${file}=delta`)
	return {
		people: isDelta("users") || isDelta("roles"),
		classes: isDelta("classes"),
		enrolments: isDelta("enrollments"),
	}
}
