import { eq } from "drizzle-orm"
import { users } from "../../db/schema/users"
import type { Deps } from "../../deps"
import type { Mail } from "../../ports/mailer"
import { createLink } from "../auth/links"

export const invitationDays = 7

export interface Invitee {
	id: string
	name: string
	email: string
	lastSeenAt: string | null
}

export type InviteDeps = Pick<Deps, "db" | "clock" | "mailer" | "publicUrl">

/** Someone who has signed in before is reminded, since their device is what needs mending. */
function invitation({ name, email, lastSeenAt }: Invitee, from: string, link: string): Mail {
	const [subject, reason, firstStep] = lastSeenAt
		? [
				"Check Musterbell on your phone",
				`An emergency alert from ${from} might not reach you.`,
				"If you need a new password, open this link and choose one in Settings:",
			]
		: [
				`Join ${from} on Musterbell`,
				`${from} uses Musterbell to warn its staff in an emergency, and has made you an account.`,
				"Open this link and choose a password:",
			]
	const paragraphs = [
		`Hello ${name},`,
		reason,
		firstStep,
		link,
		`Sign in to the Musterbell app on your phone as ${email}, and allow its notifications.`,
		`The link works once, for ${invitationDays} days. After that, ask for a new one on the sign-in screen.`,
	]
	return { to: email, subject, text: paragraphs.join("\n\n") }
}

export function createInvitationLink(deps: InviteDeps, invitee: Invitee): Promise<string> {
	return createLink(deps, invitee, invitationDays * 24 * 60)
}

/** `from` is their school or district. Answers with the mail server's complaint, or with null once it has the message. */
export async function invite(deps: InviteDeps, invitee: Invitee, from: string): Promise<Error | null> {
	const { db, clock, mailer } = deps
	const link = await createInvitationLink(deps, invitee)
	const failure = await mailer.send(invitation(invitee, from, link)).catch((error: Error) => error)
	if (failure) return failure
	await db.update(users).set({ invitedAt: clock.now().toISOString() }).where(eq(users.id, invitee.id))
	return null
}
