import { type Role, roles, schoolRoles } from "../model/user"

const administrators = ["schoolAdmin", "districtAdmin"] as const
const office = ["schoolAdmin"] as const

const permitted = {
	viewSchool: roles,
	sendAlert: roles,
	startDrill: administrators,
	respond: schoolRoles,
	monitor: administrators,
	endAlert: office,
	clearHelp: office,
	manageSchool: office,
} satisfies Record<string, readonly Role[]>

export type Permission = keyof typeof permitted

export function can(role: Role, permission: Permission): boolean {
	return permitted[permission].some((allowed) => allowed === role)
}
