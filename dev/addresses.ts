import { networkInterfaces } from "node:os"
import { freePort } from "./freePort"

export interface Addresses {
	host: string
	port: number
	publicUrl: string
	/** Expo listens on loopback alone, behind the server. */
	expoPort: number
}

const virtualAdapter = /^(docker|br-|veth|virbr|vbox|vmnet|utun|tun|bridge)/i

function lanAddress(): string {
	const found = Object.entries(networkInterfaces())
		.flatMap(([name, addresses = []]) => (virtualAdapter.test(name) ? [] : addresses))
		.find(({ family, internal }) => family === "IPv4" && !internal)
	if (!found) throw new Error("This computer is on no network. Join the phone's wifi, or leave out --lan.")
	return found.address
}

function serverPort({ PORT }: NodeJS.ProcessEnv): Promise<number> {
	if (!PORT) return freePort(3000).catch(() => freePort())
	return freePort(Number(PORT)).catch(() => Promise.reject(new Error(`Port ${PORT} is not free. Set another PORT.`)))
}

export async function chooseAddresses(lan: boolean): Promise<Addresses> {
	const port = await serverPort(process.env)
	const [host, publicHost] = lan ? ["0.0.0.0", lanAddress()] : ["127.0.0.1", "127.0.0.1"]
	return { host, port, publicUrl: `http://${publicHost}:${port}`, expoPort: await freePort() }
}
