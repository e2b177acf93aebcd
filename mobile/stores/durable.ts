import { createStore, type StoreApi } from "zustand/vanilla"
import type { KeyValueStorage } from "../services/device"

type Change<Value> = (value: Value) => Value

interface DurableState<Value> {
	value: Value
	/** Storage has failed, so closing the app would lose the latest changes. */
	atRisk: boolean
}

export interface Durable<Value> extends StoreApi<DurableState<Value>> {
	/** Shows at once, and is stored a moment later. */
	change(change: Change<Value>): void
	/** Resolves when what was stored has been read, and every change so far has been written or has failed to be. */
	settled(): Promise<void>
}

/**
 * What a person has entered and the server does not have yet. Each change is applied to what storage holds now, so
 * neither a tap during start-up nor a second browser tab overwrites anything.
 */
export function createDurable<Value>(storage: KeyValueStorage, key: string, empty: Value): Durable<Value> {
	const store = createStore<DurableState<Value>>(() => ({ value: empty, atRisk: false }))
	const unwritten: Change<Value>[] = []
	const withUnwritten = (value: Value): Value => unwritten.reduce((changed, change) => change(changed), value)

	async function sync(): Promise<void> {
		try {
			const json = await storage.getItem(key)
			const count = unwritten.length
			const value = withUnwritten(json ? JSON.parse(json) : empty)
			if (count > 0) await storage.setItem(key, JSON.stringify(value))
			unwritten.splice(0, count)
			store.setState({ value: withUnwritten(value), atRisk: false })
		} catch {
			store.setState({ atRisk: true })
		}
	}

	let syncing = sync()
	return {
		...store,
		change(change) {
			unwritten.push(change)
			syncing = syncing.then(sync)
			store.setState(({ value }) => ({ value: change(value) }))
		},
		settled: () => syncing,
	}
}
