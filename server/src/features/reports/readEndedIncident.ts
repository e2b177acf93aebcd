import type { Incident } from "@musterbell/core/model/incident"
import type { Permission } from "@musterbell/core/rules/permissions"
import { eq } from "drizzle-orm"
import type { Db } from "../../db/database"
import { pick } from "../../db/pick"
import { incidents } from "../../db/schema/incidents"
import { found, Refusal } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { listIncidents } from "./queries"

/** The incident, if this person has the permission at its school, and it is over. */
export async function readEndedIncident(db: Db, actor: Actor, permission: Permission, id: string): Promise<Incident> {
	const isIt = eq(incidents.id, id)
	const { schoolId, endedAt } = found(
		await db
			.select(pick(incidents, "schoolId", "endedAt"))
			.from(incidents)
			.where(isIt),
	)
	authorise(actor, permission, schoolId)
	if (!endedAt)
		throw new Refusal(409, "stillInForce", "This alert is still in force. Its report is ready once it ends.")
	return found(await listIncidents(db, isIt))
}
