import type { LiveState } from "@musterbell/core/live/liveState"
import type { Drill } from "@musterbell/core/model/drill"
import type { Me } from "@musterbell/core/model/user"
import type { KeyValueStorage } from "../services/device"
import type { PackedDirectory } from "./packedDirectory"

interface Cached {
	user: Me
	live: { userId: string; state: LiveState }
	directory: PackedDirectory
	drills: Drill[]
	lastContact: string
}

const keys: Record<keyof Cached, string> = {
	user: "musterbell.user",
	live: "musterbell.live",
	directory: "musterbell.directory",
	drills: "musterbell.drills",
	lastContact: "musterbell.lastContact",
}

/** What the app starts from when it is offline. The server has it all, so storage that fails loses nothing. */
interface Cache {
	read<Name extends keyof Cached>(name: Name): Promise<Cached[Name] | null>
	write<Name extends keyof Cached>(name: Name, value: Cached[Name]): void
	wipe(): Promise<unknown>
}

export function cacheIn(storage: KeyValueStorage): Cache {
	return {
		read: (name) =>
			storage
				.getItem(keys[name])
				.then((json) => JSON.parse(json ?? "null"))
				.catch(() => null),
		write: (name, value) => void storage.setItem(keys[name], JSON.stringify(value)).catch(() => {}),
		wipe: () => Promise.allSettled(Object.values(keys).map((key) => storage.removeItem(key))),
	}
}
