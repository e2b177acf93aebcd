import type { KeyValueStorage } from "./device"

const MOST_KEPT = 2000

export interface RememberedKeys {
	/** Until this resolves, `has` knows nothing of earlier runs. It never rejects. */
	loaded: Promise<void>
	has(key: string): boolean
	add(...keys: string[]): void
}

/** The latest keys that were added, across restarts. If storage fails they are forgotten: a repeat beats a miss. */
export function rememberedKeys(storage: KeyValueStorage, name: string): RememberedKeys {
	let keys = new Set<string>()
	const loaded = storage.getItem(name).then(
		(saved) => void (keys = new Set([...(saved?.split("\n") ?? []), ...keys])),
		() => {},
	)

	return {
		loaded,
		has: (key) => keys.has(key),
		add(...added) {
			if (added.every((key) => keys.has(key))) return
			for (const key of added) keys.add(key)
			loaded.then(() => storage.setItem(name, [...keys].slice(-MOST_KEPT).join("\n"))).catch(() => {})
		},
	}
}
