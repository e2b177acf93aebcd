import { once } from "node:events"
import { type AddressInfo, connect, createServer, type NetConnectOpts, type Socket } from "node:net"
import pg from "pg"

interface Link {
	ends: Socket[]
	/** All that the client has said. */
	said: string
}

/** A TCP proxy on loopback, for breaking the connections that pass through it. */
async function startProxy(target: NetConnectOpts) {
	const links = new Set<Link>()
	let state: "open" | "refusing" | "silent" = "open"
	let trap: { question: RegExp; spring: () => void } | undefined

	const server = createServer({ noDelay: true }, (client) => {
		if (state === "refusing") return void client.destroy()
		const upstream = connect({ ...target, noDelay: true })
		const link = { ends: [client, upstream], said: "" }
		links.add(link)

		client.on("data", (chunk) => {
			link.said += chunk.toString("latin1")
			if (state !== "silent") upstream.write(chunk)
		})
		upstream.on("data", (chunk) => {
			if (trap?.question.test(link.said)) trap.spring()
			else if (state !== "silent") client.write(chunk)
		})
		for (const end of link.ends) end.on("error", () => {}).on("close", () => state === "silent" || drop(link))
	})
	await once(server.listen(0, "127.0.0.1"), "listening")

	function drop(link: Link) {
		links.delete(link)
		for (const end of link.ends) end.destroy()
	}

	function become(next: typeof state) {
		state = next
		links.forEach(drop)
	}

	return {
		address: `127.0.0.1:${(server.address() as AddressInfo).port}`,
		refuse: () => become("refusing"),
		/** Nothing passes, and nothing is closed. */
		silence: () => void (state = "silent"),
		restore: () => become("open"),
		/** Closes the connections on which this has been said, and tells how many there were. */
		cut: (words: string) => [...links].filter(({ said }) => said.includes(words)).map(drop).length,
		/** Lets the question through and keeps the answer back. Resolves when that answer comes. */
		withholdAnswerTo: (question: RegExp) => new Promise<void>((spring) => (trap = { question, spring })),
		close() {
			become("refusing")
			server.close()
		},
	}
}

export async function proxyToDatabase(databaseUrl: string) {
	const { host, port } = new pg.Client(databaseUrl)
	const proxy = await startProxy(host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port })
	return { ...proxy, url: Object.assign(new URL(databaseUrl), { host: proxy.address, search: "" }).href }
}

export async function proxyToServer(serverUrl: string) {
	const proxy = await startProxy({ host: "127.0.0.1", port: Number(new URL(serverUrl).port) })
	return { ...proxy, url: `http://${proxy.address}` }
}
