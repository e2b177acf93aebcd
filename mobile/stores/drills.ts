import type { DrillBody } from "@musterbell/core/contract/drills"
import type { Alert } from "@musterbell/core/model/alert"
import type { Drill } from "@musterbell/core/model/drill"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { BaseStores } from "./base"
import { cacheIn } from "./cache"

interface DrillsState {
	/** Earliest first. Null until loaded, and always for a district administrator. */
	drills: Drill[] | null
	failed: boolean
}

export interface Drills extends StoreApi<DrillsState> {
	refresh(): Promise<void>
	/** Safe to repeat with the same `draftId`. */
	schedule(draftId: string, body: DrillBody): Promise<void>
	edit(id: string, body: DrillBody): Promise<void>
	remove(id: string): Promise<void>
}

/** The one copy of the school's drills, kept offline, for the screens and for the reminders. */
export function startDrills({ user, api, storage, connection, live, refetch }: BaseStores): Drills {
	const path = `/schools/${user.schoolId}/drills`
	const cache = cacheIn(storage)
	const store = createStore<DrillsState>(() => ({ drills: null, failed: false }))

	function keep(drills: Drill[]): void {
		store.setState({ drills, failed: false })
		cache.write("drills", drills)
	}

	async function refresh(): Promise<void> {
		if (!(await refetch(path, keep))) store.setState({ failed: true })
	}

	function put(id: string, saved: Drill | null): void {
		const others = store.getState().drills?.filter((drill) => drill.id !== id)
		if (others) keep(others.concat(saved ?? []).sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt)))
	}

	async function schedule(draftId: string, body: DrillBody): Promise<void> {
		const saved = await api.post<Drill>(path, { ...body, draftId })
		put(saved.id, saved)
	}

	async function edit(id: string, body: DrillBody): Promise<void> {
		put(id, await api.patch<Drill>(`${path}/${id}`, body))
	}

	async function remove(id: string): Promise<void> {
		await api.delete(`${path}/${id}`)
		put(id, null)
	}

	/** Read from the event, since every device refetching at once would crowd the alert's first moment. */
	function markRun({ id: alertId, drillId, incidentId, startedAt }: Alert): void {
		const drill = store.getState().drills?.find(({ id }) => id === drillId)
		if (drill) put(drill.id, { ...drill, alertId, incidentId, startedAt })
	}

	if (user.schoolId) {
		void cache.read("drills").then((cached) => {
			const isOurs = cached?.every(({ schoolId }) => schoolId === user.schoolId)
			if (isOurs && !store.getState().drills) store.setState({ drills: cached })
		})
		connection.onCatchUp(() => void refresh())
		live.onEvent((event) => {
			if (event.name === "drill:changed" || event.name === "live:stale") void refresh()
			if (event.name === "alert:started") markRun(event.alert)
		})
	}
	return { ...store, refresh, schedule, edit, remove }
}
