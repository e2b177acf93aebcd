import type { Notice } from "@musterbell/core/model/notice"
import type { PushGateway, PushHandler, PushPermission } from "@musterbell/mobile/services/pushGateway"
import { createSocket, socketRealtime } from "@musterbell/mobile/services/socketRealtime"
import { startWarnings } from "@musterbell/mobile/stores/warnings"
import { randomUUID } from "node:crypto"
import { setImmediate } from "node:timers/promises"
import { vi } from "vitest"
import type { Person } from "../harness/person"
import { until } from "../harness/until"
import { recordingSpeaker } from "./recordingSpeaker"
import type { deviceMemory } from "./deviceMemory"
import { signedInStores } from "./signedInStores"

interface Options {
	kind?: "phone" | "browser"
	memory?: ReturnType<typeof deviceMemory>
	gateway?: Partial<PushGateway>
}

/** A signed-in device with its alarm and notices running, against the real server. */
export async function warnedDevice(url: string, login: Person, { kind = "phone", memory, gateway }: Options = {}) {
	const handlers = new Set<PushHandler>()
	let permission: PushPermission = "undecided"
	const push: PushGateway = {
		register: async () => `local:${randomUUID()}`,
		onReceive(handler) {
			handlers.add(handler)
			return () => handlers.delete(handler)
		},
		schedule: async () => {},
		cancel: async () => {},
		scheduledKeys: async () => [],
		soundedKeys: async () => [],
		permission: async () => permission,
		requestPermission: vi.fn(async () => (permission = "granted" as const)),
		...gateway,
	}

	const socket = createSocket(url)
	const base = await signedInStores(url, {
		login: memory ? undefined : login,
		memory,
		realtime: socketRealtime(socket),
	})
	const speaker = recordingSpeaker(5)
	const stores = { ...base, ...startWarnings(base, { ...speaker, kind, push, isHandheld: () => kind === "phone" }) }

	/** Refetches, and waits until whatever that set off has been said. */
	async function catchUp(schoolId = login.schoolId) {
		await (schoolId ? stores.live.refresh(schoolId) : stores.district.refresh())
		await setImmediate()
		await until("quiet", () => stores.alarm.getState().sounding === null)
	}
	await until("the socket", () => socket.connected)
	await catchUp()

	return {
		...stores,
		...speaker,
		gateway: push,
		catchUp,
		/** From now on events are lost, as on a link that has died unnoticed. */
		deafen: () => void socket.offAny(),
		receive: (notice: Notice, tapped = false) => handlers.forEach((handler) => handler(notice, { tapped })),
		banners: () => stores.notices.getState().banners,
		titles: () => stores.notices.getState().banners.map(({ title }) => title),
	}
}
