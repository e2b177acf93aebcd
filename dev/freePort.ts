import { once } from "node:events"
import { type AddressInfo, createServer } from "node:net"

/** Any port that is free or, if one is asked for, that one. Rejects if it is taken. */
export async function freePort(wanted = 0): Promise<number> {
	const probe = createServer().listen(wanted, "127.0.0.1")
	await once(probe, "listening")
	const { port } = probe.address() as AddressInfo
	await once(probe.close(), "close")
	return port
}
