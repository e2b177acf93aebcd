import { createTransport } from "nodemailer"
import type { Mailer } from "../ports/mailer"

/** Under the app's own 10 s, so that someone who asks for a link hears that the mail failed. */
const patienceMs = 8000

export function smtpMailer(url: string, from: string): Mailer {
	const transport = createTransport({
		url,
		connectionTimeout: patienceMs,
		greetingTimeout: patienceMs,
		socketTimeout: patienceMs,
	})
	return {
		async send(mail) {
			await transport.sendMail({ from, ...mail })
		},
	}
}
