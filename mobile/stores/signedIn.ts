import { createStore, type StoreApi } from "zustand/vanilla"
import type { Device } from "../services/device"
import { type BaseStores, startBaseStores, type StoreParts } from "./base"
import { type CountingStores, startCounting } from "./counting"
import { startDrillReminders } from "./drillReminders"
import { type Drills, startDrills } from "./drills"
import { startWarnings, type WarningStores } from "./warnings"

export type Stores = BaseStores & WarningStores & CountingStores & { drills: Drills }

interface SignedInState {
	/** Changes with the person, their role or their school, and everything then starts afresh. */
	key: string | null
	stores: Stores | null
}

export type SignedInStores = StoreApi<SignedInState>

function startStores(parts: StoreParts, device: Device): Stores {
	const base = startBaseStores(parts)
	const warned = { ...base, ...startWarnings(base, device) }
	const stores = { ...warned, drills: startDrills(base), ...startCounting(warned) }
	startDrillReminders(stores, device)
	base.onStop(device.onForeground(base.connection.wake))
	return stores
}

/** Starts the stores at each sign-in, and stops them at its sign-out. */
export function followSession(parts: StoreParts, device: Device): SignedInStores {
	const signedIn = createStore<SignedInState>(() => ({ key: null, stores: null }))

	parts.session.subscribe(({ user }) => {
		const key = user && [user.id, user.role, user.schoolId].join()
		if (key === signedIn.getState().key) return
		signedIn.getState().stores?.stop()
		signedIn.setState({ key, stores: user && startStores(parts, device) })
	})

	return signedIn
}
