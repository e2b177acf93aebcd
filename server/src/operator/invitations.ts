import { and, eq } from "drizzle-orm"
import { districts, schools } from "../db/schema/schools"
import { users } from "../db/schema/users"
import { isCurrentUser } from "../db/userFacts"
import { createInvitationLink, invitationDays, invite, type Invitee } from "../features/invitations/invite"
import type { OperatorParts } from "./withParts"

/** With no working mail, the operator must still be able to let the first administrator in. */
export async function sendInvitation(parts: OperatorParts, invitee: Invitee, from: string): Promise<void> {
	const failure = await invite(parts, invitee, from)
	if (!failure) return console.log(`Sent an invitation to ${invitee.email}.`)

	console.error(`The invitation to ${invitee.email} could not be sent: ${failure.message}`)
	console.log(
		`Give this link to ${invitee.name} and nobody else. It signs them in once, within ${invitationDays} days:`,
	)
	console.log(await createInvitationLink(parts, invitee))
}

export async function inviteAgain(parts: OperatorParts, { email }: { email: string }): Promise<void> {
	const [account] = await parts.db
		.select({ invitee: users, school: schools.name, district: districts.name })
		.from(users)
		.innerJoin(districts, eq(districts.id, users.districtId))
		.leftJoin(schools, eq(schools.id, users.schoolId))
		.where(and(eq(users.email, email), isCurrentUser(parts.clock.now().toISOString())))
	if (!account) throw new Error(`No account has the address ${email}.`)
	await sendInvitation(parts, account.invitee, account.school ?? account.district)
}
