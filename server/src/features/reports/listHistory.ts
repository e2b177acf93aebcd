import { type PageQuery, pageSize } from "@musterbell/core/contract/paging"
import type { Incident } from "@musterbell/core/model/incident"
import { and, eq } from "drizzle-orm"
import { isOlderThan } from "../../db/paging"
import { incidents } from "../../db/schema/incidents"
import type { Deps } from "../../deps"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { listIncidents } from "./queries"

export function listHistory({ db }: Deps, actor: Actor, schoolId: string, page: PageQuery): Promise<Incident[]> {
	authorise(actor, "monitor", schoolId)
	const isOlder = isOlderThan(incidents.startedAt, incidents.id, page)
	return listIncidents(db, and(eq(incidents.schoolId, schoolId), isOlder), pageSize)
}
