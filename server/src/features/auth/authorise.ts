import { can, type Permission } from "@musterbell/core/rules/permissions"
import { notFound, Refusal } from "../../http/refusal"
import type { Actor } from "./authenticate"

export function forbidden(): Refusal {
	return new Refusal(403, "forbidden", "Your role does not allow this.")
}

export function authorise(actor: Actor, permission: Permission, schoolId: string): void {
	if (!actor.schoolIds.includes(schoolId)) throw notFound()
	if (!can(actor.role, permission)) throw forbidden()
}
