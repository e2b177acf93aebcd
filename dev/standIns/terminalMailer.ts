import { groupBy } from "@musterbell/core/lib/groupBy"
import type { Mail, Mailer } from "@musterbell/server/ports/mailer"

const waiting: Mail[] = []

/** An alert sends the same words to most of a school, so they are printed once. */
function printWaiting(): void {
	for (const [words, mails] of groupBy(waiting.splice(0), ({ subject, text }) => `Subject: ${subject}\n\n${text}`)) {
		const message = `To: ${mails.map(({ to }) => to).join(", ")}\n${words}`
		console.log(`\n┌ E-mail, printed here and sent nowhere\n${message.replace(/^/gm, "│ ")}\n└`)
	}
}

export const terminalMailer: Mailer = {
	async send(mail) {
		if (waiting.push(mail) === 1) setTimeout(printWaiting, 200)
	},
}
