import type { EventName, LiveEvent } from "@musterbell/core/contract/events"
import { io } from "socket.io-client"
import { until } from "./until"

/** A socket that remembers everything that it is sent. Rejects if the server refuses it. */
export async function connectDevice(url: string, token: string) {
	const extraHeaders = { authorization: `Bearer ${token}` }
	const socket = io(url, { transports: ["websocket"], extraHeaders, reconnection: false, forceNew: true })
	const events: LiveEvent[] = []
	const taken = new Set<LiveEvent>()
	socket.onAny((_name, event) => events.push(event))
	await new Promise<void>((resolve, reject) => socket.once("connect", resolve).once("connect_error", reject))

	const heard = <Name extends EventName>(name: Name) =>
		events.filter((event) => event.name === name) as LiveEvent<Name>[]

	/** Waits for the first such event that no earlier call has returned. */
	async function next<Name extends EventName>(name: Name, matches = (_event: LiveEvent<Name>) => true) {
		const event = await until(name, () => heard(name).find((each) => !taken.has(each as LiveEvent) && matches(each)))
		taken.add(event as LiveEvent)
		return event as LiveEvent<Name>
	}

	return {
		socket,
		events,
		heard,
		next,
		acknowledge: (alertId: string, opened = true) => socket.emit("delivery:ack", { alertId, opened }),
	}
}
