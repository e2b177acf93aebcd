import { isLocalToken } from "@musterbell/core/model/notice"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Device } from "../services/device"
import type { PushPermission } from "../services/pushGateway"
import type { BaseStores } from "./base"
import { confirmedSchools } from "./confirmedSchools"

export interface PushStore extends StoreApi<{ permission: PushPermission | null }> {
	askPermission(): Promise<void>
}

/** Keeps the server told of this device's token, and of whether it may show notifications. */
export function startPushRegistration(base: BaseStores, device: Pick<Device, "kind" | "push">): PushStore {
	const { session, live, district, connection } = base
	const store = createStore<ReturnType<PushStore["getState"]>>(() => ({ permission: null }))
	let hasAsked = false

	async function reportPermission(): Promise<void> {
		const permission = await device.push.permission()
		store.setState({ permission })
		// A browser sounds without the permission, so only a refusal is held against it.
		if (device.kind === "browser" && permission !== "granted" && permission !== "denied") return
		const { user } = session.getState()
		const notificationsAllowed = permission === "granted"
		if (user && user.notificationsAllowed !== notificationsAllowed) await session.updateMe({ notificationsAllowed })
	}

	async function reportToken(): Promise<void> {
		const pushToken = await device.push.register({ hasRelay: !!session.getState().user?.hasPushRelay })
		const { user } = session.getState()
		const isKnown = user?.pushToken === pushToken || (!!user?.pushToken && isLocalToken(pushToken))
		if (user && !isKnown) await session.updateMe({ pushToken })
	}

	/** Whatever fails is tried again at the next connection, or return to the front. */
	async function report(): Promise<void> {
		await reportPermission().catch(() => {})
		await reportToken().catch(() => {})
	}

	async function askPermission(): Promise<void> {
		await device.push.requestPermission()
		await report()
	}

	function isKnownToBeQuiet(): boolean {
		const schools = [...confirmedSchools(live), ...(district.getState().schools ?? [])]
		return schools.length > 0 && schools.every(({ alert }) => !alert)
	}

	function askOnceQuiet(): void {
		if (hasAsked || !isKnownToBeQuiet()) return
		hasAsked = true
		void askPermission()
	}

	// A browser may ask only after a tap, in Settings. A phone asks at once, though never over an alert.
	if (device.kind === "phone") {
		base.onStop(live.subscribe(askOnceQuiet))
		base.onStop(district.subscribe(askOnceQuiet))
	}
	base.onStop(connection.onCatchUp(() => void report()))
	void device.push.permission().then((permission) => store.setState({ permission }))

	return { ...store, askPermission }
}
