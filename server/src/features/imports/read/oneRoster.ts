import { isDeepStrictEqual } from "node:util"
import { groupBy } from "@musterbell/core/lib/groupBy"
import { idKey } from "@musterbell/core/rules/matchKeys"
import type { Deltas, Roster } from "./roster"
import { isDeleted, type Row } from "./rows"

const familyRole = /^(guardian|parent|relative)\b/i
const studentRole = /^student\W*$/i
const staffRole = /^(teacher|aide|counselor|principal|proctor|staff|\w*administrator)\b/i

/** Sorts OneRoster's users into students and staff, with a row for each school that they belong to. */
export function sortUsers(users: Row[], roles: Row[]): Pick<Roster, "students" | "staff" | "users"> {
	const sorted: ReturnType<typeof sortUsers> = { students: [], staff: [], users: [] }
	const rolesById = groupBy(roles, (role) => role.personId)
	const rolesByKey = groupBy(roles, (role) => idKey(role.personId))
	for (const user of users) {
		// Version 1.2 has a file of roles; 1.1 has the role on the user's own row.
		const held = rolesById.get(user.id) ?? rolesByKey.get(idKey(user.id)) ?? [user]
		const isStudent = held.some((role) => studentRole.test(role.role ?? "") && !isDeleted(role))
		for (const { role = "", school = "", status } of held) {
			if (familyRole.test(role)) continue
			// A student who helps as an aide gets no account, and nor does someone whose role we do not know.
			const list =
				isStudent || studentRole.test(role) ? sorted.students : staffRole.test(role) ? sorted.staff : sorted.users
			for (const org of school.split(",")) {
				const row = { ...user, role: undefined, school: org.trim(), status: isDeleted(user) ? user.status : status }
				// Two roles at one school are one person.
				if (held.length === 1 || !isDeepStrictEqual(list.at(-1), row)) list.push(row)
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
