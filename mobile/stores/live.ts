import type { LiveEvent } from "@musterbell/core/contract/events"
import { applyEvent } from "@musterbell/core/live/applyEvent"
import { emptyLiveState, type LiveState } from "@musterbell/core/live/liveState"
import { eventVisibleTo, stateVisibleTo, type Viewer } from "@musterbell/core/live/visibleTo"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Connected } from "./base"
import { cacheIn } from "./cache"
import { createListeners, type Listen } from "./listeners"

interface LiveSchools {
	/** By school id, since a district administrator watches many. */
	schools: Record<string, LiveState>
	/** The schools whose alert the server has vouched for. Until then it comes from the cache, and may be over. */
	confirmed: Record<string, boolean>
}

export interface Live extends StoreApi<LiveSchools> {
	/** Hears each event once it has been applied. */
	onEvent: Listen<LiveEvent>
	apply(event: LiveEvent): void
	refresh(schoolId: string): Promise<boolean>
}

/** A greeting may well skip ahead, but it comes with a connect, which refetches anyway. */
function revealsGap(event: LiveEvent, before: LiveState): boolean {
	return "seq" in event && event.name !== "alert:current" && event.seq > before.seq + 1
}

export function startLive({ user, storage, connection, refetch, onStop }: Connected): Live {
	const cache = cacheIn(storage)
	const store = createStore<LiveSchools>(() => ({ schools: {}, confirmed: {} }))
	const events = createListeners<LiveEvent>()
	const duringRefetch = new Map<string, LiveEvent[]>()
	// Only a person's own part is kept on the device: the office's view is large, and changes by the second.
	const self: Viewer = { id: user.id, role: "staff" }
	let stopped = false

	function put(schoolId: string, state: LiveState, confirms: boolean): void {
		store.setState(({ schools, confirmed }) => ({
			schools: { ...schools, [schoolId]: state },
			confirmed: confirms ? { ...confirmed, [schoolId]: true } : confirmed,
		}))
	}

	function keep(schoolId: string, state: LiveState): void {
		if (schoolId === user.schoolId) cache.write("live", stateVisibleTo(self, state))
	}

	function apply(event: LiveEvent): void {
		if (stopped) return
		const { schoolId } = event
		const before = store.getState().schools[schoolId] ?? emptyLiveState
		const after = applyEvent(before, event)

		duringRefetch.get(schoolId)?.push(event)
		put(schoolId, after, "seq" in event && event.seq === after.seq)
		events.tell(event)
		if (eventVisibleTo(self, event)) keep(schoolId, after)
		if (revealsGap(event, before)) void refresh(schoolId)
	}

	function refresh(schoolId: string): Promise<boolean> {
		const crossed: LiveEvent[] = []
		duringRefetch.set(schoolId, crossed)
		return refetch<LiveState>(`/schools/${schoolId}/live`, (snapshot) => {
			const state = crossed.reduce(applyEvent, snapshot)
			duringRefetch.delete(schoolId)
			put(schoolId, state, true)
			keep(schoolId, state)
		})
	}

	const { schoolId: ownSchoolId } = user
	if (ownSchoolId) {
		connection.onCatchUp(() => void refresh(ownSchoolId))
		void cache.read("live").then((cached) => {
			if (cached && !store.getState().confirmed[ownSchoolId]) put(ownSchoolId, cached, false)
		})
	}
	connection.onEvent((event) => {
		if (event.name !== "live:stale") apply(event)
		else if (event.schoolId === ownSchoolId || store.getState().confirmed[event.schoolId]) void refresh(event.schoolId)
	})
	onStop(() => (stopped = true))

	return { ...store, onEvent: events.listen, apply, refresh }
}
