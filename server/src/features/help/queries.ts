import type { HelpRequest } from "@musterbell/core/model/helpRequest"
import { and, eq, gte, sql } from "drizzle-orm"
import { isAnyOf } from "../../db/anyOf"
import type { Db } from "../../db/database"
import { placeholders, prepared } from "../../db/prepared"
import { helpRequests } from "../../db/schema/responses"
import { found } from "../../http/refusal"
import type { Place } from "../auth/authenticate"

export async function readRequest(db: Db, id: string): Promise<HelpRequest> {
	return found(await db.select().from(helpRequests).where(eq(helpRequests.id, id)))
}

const requestsOfPerson = prepared((db) => {
	const { incidentId, userId } = placeholders("incidentId", "userId")
	return db
		.select()
		.from(helpRequests)
		.where(and(eq(helpRequests.incidentId, incidentId), eq(helpRequests.userId, userId)))
})

export function listOwnRequests(tx: Db, person: { incidentId: string; userId: string }): Promise<HelpRequest[]> {
	return requestsOfPerson(tx).execute(person)
}

export function listOwnLateRequests(
	tx: Db,
	{ schoolId, userId }: { schoolId: string; userId: string },
	since: string,
): Promise<HelpRequest[]> {
	const cameLate = and(eq(helpRequests.schoolId, schoolId), helpRequests.late, gte(helpRequests.openedAt, since))
	return tx
		.select()
		.from(helpRequests)
		.where(and(cameLate, eq(helpRequests.userId, userId)))
}

export async function updateRequests(
	tx: Db,
	requests: HelpRequest[],
	changes: Partial<HelpRequest>,
): Promise<HelpRequest[]> {
	if (requests.length === 0) return []
	const ids = requests.map(({ id }) => id)
	return tx
		.update(helpRequests)
		.set({ ...changes, version: sql`${helpRequests.version} + 1` })
		.where(isAnyOf(helpRequests.id, ids))
		.returning()
}

/** Help must go to where the person is now. Returns the requests that moved. */
export function moveOpenRequests(tx: Db, requests: HelpRequest[], { roomId, roomName }: Place): Promise<HelpRequest[]> {
	const leftBehind = requests.filter((request) => request.status === "open" && request.roomId !== roomId)
	return updateRequests(tx, leftBehind, { roomId, roomName })
}
