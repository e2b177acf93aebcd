import type { InvitationsAnswer } from "@musterbell/core/contract/setup"
import { and } from "drizzle-orm"
import pLimit from "p-limit"
import { users } from "../../db/schema/users"
import { isCurrentUser } from "../../db/userFacts"
import type { Deps } from "../../deps"
import { notFound } from "../../http/refusal"
import type { Actor } from "../auth/authenticate"
import { authorise } from "../auth/authorise"
import { readSchool } from "../directory/queries"
import { listStaff } from "../setup/listStaff"
import { keptAmong } from "../setup/queries"
import { invite } from "./invite"

/** Mail servers allow one sender only a few connections. */
const atOnce = 3

/** No message is begun after this, so that even the mailer's 8 s of patience ends within the app's 10 s. */
const startWithinMs = 1500

/** Invites as many as there is time for, in the order given. */
export async function inviteStaff(
	deps: Deps,
	actor: Actor,
	schoolId: string,
	userIds: string[],
): Promise<InvitationsAnswer> {
	const { db, clock, log } = deps
	authorise(actor, "manageSchool", schoolId)
	const start = clock.now()
	const now = start.toISOString()
	const school = await readSchool(db, schoolId)
	const staff = await listStaff(db, and(keptAmong(users, schoolId, userIds), isCurrentUser(now)), now)
	if (staff.length < userIds.length) throw notFound()
	staff.sort((a, b) => userIds.indexOf(a.id) - userIds.indexOf(b.id))

	const answer: InvitationsAnswer = { sent: [], failed: [], waiting: [] }
	await pLimit(atOnce).map(staff, async (member) => {
		if (clock.now().getTime() - start.getTime() > startWithinMs) return answer.waiting.push(member.id)
		const error = await invite(deps, member, school.name)
		if (error) log.warn({ error }, "Could not mail an invitation")
		return answer[error ? "failed" : "sent"].push(member.id)
	})
	return answer
}
