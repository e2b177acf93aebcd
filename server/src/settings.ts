import { z } from "zod"

const url = (protocol: RegExp, example: string): z.ZodURL =>
	z.url({ protocol, error: `needs an address like ${example}` })

const portProblem = "needs a number from 0 to 65535"
const proxiesProblem = "needs the number of proxies in front of the server"
const databaseProblem = "needs an address like postgres://user:password@host/musterbell"
const senderProblem = "needs a sender like Musterbell <alerts@district.example>"

const schema = z.object({
	DATABASE_URL: z.string(databaseProblem).regex(/^postgres(ql)?:\/\//, databaseProblem),
	SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.district.example"),
	MAIL_FROM: z.string(senderProblem).includes("@", senderProblem),
	PUBLIC_URL: url(/^https?$/, "https://alerts.district.example"),
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce.number(portProblem).int(portProblem).min(0, portProblem).max(65535, portProblem).default(3000),
	TRUST_PROXY: z.coerce.number(proxiesProblem).int(proxiesProblem).min(0, proxiesProblem).default(0),
	PUSH_RELAY_URL: url(/^https?$/, "https://relay.district.example/push").optional(),
})

export type Settings = z.infer<typeof schema>

/** Throws with a line for every setting that is missing or wrong. An empty value counts as not set. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
	const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)))
	if (result.success) return result.data
	throw new Error(result.error.issues.map(({ path, message }) => `${path.join("")} ${message}`).join("\n"))
}
