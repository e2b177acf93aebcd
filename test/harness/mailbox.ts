import { once } from "node:events"
import type { AddressInfo } from "node:net"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"
import { until } from "./until"

/** A real SMTP server on loopback. */
export async function startMailbox() {
	const messages: { to: string; subject: string; text: string; html: string | false }[] = []
	const faults = { isDown: false, refuses: new Set<string>() }
	const taken = new Set()

	const smtp = new SMTPServer({
		disabledCommands: ["STARTTLS", "AUTH"],
		disableReverseLookup: true,
		closeTimeout: 100,
		onConnect: (_session, done) => done(faults.isDown ? new Error("Not now") : null),
		onRcptTo: ({ address }, _session, done) => done(faults.refuses.has(address) ? new Error("No such mailbox") : null),
		async onData(stream, { envelope }, done) {
			const parsed = await simpleParser(stream).catch(() => null)
			if (!parsed) return done(new Error("The message was cut short"))
			const { subject = "", text = "", html = false } = parsed
			messages.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, html })))
			done()
		},
	})
	// A sender that is killed mid-message is no fault of the test.
	smtp.on("error", () => {})
	await once(smtp.listen(0, "127.0.0.1"), "listening")

	/** Waits for the next message to this address. */
	async function next(to: string, subject = "") {
		const isNext = (mail: (typeof messages)[number]) =>
			mail.to === to && mail.subject.includes(subject) && !taken.has(mail)
		const message = await until(`mail to ${to}`, () => messages.find(isNext))
		taken.add(message)
		const [link = "", token = ""] = message.text.match(/http\S+#token=(\S+)/) ?? []
		return { ...message, link, token }
	}

	return {
		url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
		messages,
		faults,
		next,
		close: () => new Promise<void>((resolve) => smtp.close(resolve)),
	}
}
