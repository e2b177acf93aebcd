import type { Directory } from "@musterbell/core/model/directory"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Connected } from "./base"
import { cacheIn } from "./cache"
import type { Live } from "./live"
import { packDirectory, unpackDirectory } from "./packedDirectory"

interface DirectoryState {
	schools: Record<string, Directory>
}

export interface Directories extends StoreApi<DirectoryState> {
	refresh(schoolId: string): Promise<boolean>
}

/** The one copy of rooms and roster: the person's own school, and those that a district administrator has opened. */
export function startDirectory({ user, storage, connection, refetch }: Connected, live: Live): Directories {
	const cache = cacheIn(storage)
	const store = createStore<DirectoryState>(() => ({ schools: {} }))
	const versionAskedFor = new Map<string, number>()

	function put(directory: Directory): void {
		store.setState(({ schools }) => ({ schools: { ...schools, [directory.school.id]: directory } }))
	}

	function refresh(schoolId: string): Promise<boolean> {
		return refetch<Directory>(`/schools/${schoolId}/directory`, (directory) => {
			put(directory)
			if (schoolId === user.schoolId) cache.write("directory", packDirectory(directory))
		})
	}

	function refreshStale(): void {
		const held = store.getState().schools
		const { schools, confirmed } = live.getState()
		for (const schoolId of user.schoolId ? [user.schoolId] : Object.keys(held)) {
			const version = confirmed[schoolId] ? schools[schoolId]?.directoryVersion : undefined
			if (!version || [held[schoolId]?.version, versionAskedFor.get(schoolId)].includes(version)) continue
			versionAskedFor.set(schoolId, version)
			void refresh(schoolId)
		}
	}

	connection.onCatchUp(() => versionAskedFor.clear())
	void cache.read("directory").then((cached) => {
		if (cached?.school.id === user.schoolId) put(unpackDirectory(cached))
		live.subscribe(refreshStale)
		refreshStale()
	})

	return { ...store, refresh }
}
