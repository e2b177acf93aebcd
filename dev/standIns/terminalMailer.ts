import type { Mailer } from "@musterbell/server/ports/mailer"

export const terminalMailer: Mailer = {
	async send({ to, subject, text }) {
		const lines = [`To: ${to}`, `Subject: ${subject}`, "", ...text.split("\n")]
		console.log(["", "┌ E-mail, printed here and sent nowhere", ...lines.map((line) => `│ ${line}`), "└"].join("\n"))
	},
}
