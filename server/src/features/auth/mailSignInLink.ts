import type { Deps } from "../../deps"
import { Refusal } from "../../http/refusal"
import { accountFor } from "./accountFor"
import { countAttempt, forgetAttempts } from "./attempts"
import { createLink } from "./links"

const linkMinutes = 15

export async function mailSignInLink(deps: Deps, email: string): Promise<void> {
	const { db, clock, mailer, log } = deps
	const account = await accountFor(db, email, clock.now().toISOString())
	await countAttempt(db, "link", account.id)
	const text = [
		"Open this link to sign in to Musterbell:",
		await createLink(deps, account, linkMinutes),
		`It works once, for ${linkMinutes} minutes. If you did not ask for it, you can ignore this message.`,
	].join("\n\n")
	await mailer.send({ to: email, subject: "Your Musterbell sign-in link", text }).catch(async (error) => {
		log.warn({ error }, "Could not mail a sign-in link")
		await forgetAttempts(db, "link", account.id)
		throw new Refusal(502, "mailFailed", "The e-mail could not be sent. Try again, or use your password.")
	})
}
