import type { LiveEvent } from "@musterbell/core/contract/events"
import { applyEvent } from "@musterbell/core/live/applyEvent"
import { emptyLiveState, type LiveState } from "@musterbell/core/live/liveState"
import { eventVisibleTo, stateVisibleTo, type Viewer } from "@musterbell/core/live/visibleTo"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Connected } from "./base"
import { cacheIn } from "./cache"
import { gatherSheets } from "./gatherSheets"
import { createListeners, type Listen } from "./listeners"

interface LiveSchools {
	/** By school id, since a district administrator watches many. */
	schools: Record<string, LiveState>
	/** The schools whose alert the server has vouched for. Until then it comes from the cache, and may be over. */
	confirmed: Record<string, boolean>
	/** The schools whose lists are complete too, so that an empty one means "nobody" and not "not loaded". */
	whole: Record<string, boolean>
}

export interface Live extends StoreApi<LiveSchools> {
	/** Hears each event once it has been applied. */
	onEvent: Listen<LiveEvent>
	apply(event: LiveEvent): void
	refresh(schoolId: string): Promise<boolean>
}

/** An event that does not follow on from the state: something was missed in between. */
function skipsAhead(event: LiveEvent, { seq }: LiveState): boolean {
	return "seq" in event && event.seq > (event.name === "alert:current" ? seq : seq + 1)
}

export function startLive({ user, storage, connection, refetch, onStop }: Connected): Live {
	const cache = cacheIn(storage)
	const store = createStore<LiveSchools>(() => ({ schools: {}, confirmed: {}, whole: {} }))
	const events = createListeners<LiveEvent>()
	const duringRefetch = new Map<string, LiveEvent[]>()
	// Only a person's own part is kept on the device: the office's view is large, and changes by the second.
	const self: Viewer = { id: user.id, role: "staff" }
	let stopped = false

	function put(schoolId: string, state: LiveState, { confirms = false, whole = false } = {}): void {
		store.setState((all) => ({
			schools: { ...all.schools, [schoolId]: state },
			confirmed: confirms ? { ...all.confirmed, [schoolId]: true } : all.confirmed,
			whole: { ...all.whole, [schoolId]: whole },
		}))
	}

	function keep(schoolId: string, state: LiveState): void {
		if (schoolId === user.schoolId) cache.write("live", { userId: user.id, state: stateVisibleTo(self, state) })
	}

	function apply(event: LiveEvent): void {
		if (stopped) return
		const { schoolId } = event
		const { schools, whole } = store.getState()
		const before = schools[schoolId] ?? emptyLiveState
		const after = applyEvent(before, event)
		const skipped = skipsAhead(event, before)

		duringRefetch.get(schoolId)?.push(event)
		put(schoolId, after, { confirms: "seq" in event && event.seq === after.seq, whole: whole[schoolId] && !skipped })
		events.tell(event)
		if (eventVisibleTo(self, event)) keep(schoolId, after)
		// The server sends "alert:current" only as a device connects, and a connect refetches anyway.
		if (skipped && event.name !== "alert:current") void refresh(schoolId)
	}

	function refresh(schoolId: string): Promise<boolean> {
		const crossed: LiveEvent[] = []
		duringRefetch.set(schoolId, crossed)
		return refetch<LiveState>(`/schools/${schoolId}/live`, (snapshot) => {
			const state = crossed.reduce(applyEvent, snapshot)
			duringRefetch.delete(schoolId)
			put(schoolId, state, { confirms: true, whole: true })
			keep(schoolId, state)
		})
	}

	const { schoolId: ownSchoolId } = user
	if (ownSchoolId) {
		connection.onCatchUp(() => void refresh(ownSchoolId))
		void cache.read("live").then((cached) => {
			if (cached?.userId === user.id && !store.getState().confirmed[ownSchoolId]) put(ownSchoolId, cached.state)
		})
	}
	const receive = gatherSheets(user.id, apply)
	connection.onEvent((event) => {
		if (event.name !== "live:stale") receive(event)
		else if (event.schoolId === ownSchoolId || store.getState().confirmed[event.schoolId]) void refresh(event.schoolId)
	})
	onStop(() => (stopped = true))

	return { ...store, onEvent: events.listen, apply, refresh }
}
