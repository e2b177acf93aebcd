import type { Alert } from "@musterbell/core/model/alert"
import type { Drill } from "@musterbell/core/model/drill"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { BaseStores } from "./base"

interface DrillsState {
	/** Earliest first. Null until loaded, and always for a district administrator. */
	drills: Drill[] | null
	failed: boolean
}

export interface Drills extends StoreApi<DrillsState> {
	refresh(): Promise<void>
	/** Takes in what a save was answered with, or with no drill a delete. */
	put(id: string, saved?: Drill): void
}

/** The one copy of the school's drills, for the screens and for the reminders. */
export function startDrills({ user, connection, live, refetch }: BaseStores): Drills {
	const store = createStore<DrillsState>(() => ({ drills: null, failed: false }))

	function keep(drills: Drill[]): void {
		store.setState({ drills, failed: false })
	}

	async function refresh(): Promise<void> {
		if (!(await refetch(`/schools/${user.schoolId}/drills`, keep))) store.setState({ failed: true })
	}

	function put(id: string, saved?: Drill): void {
		const others = store.getState().drills?.filter((drill) => drill.id !== id)
		if (others) keep(others.concat(saved ?? []).sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt)))
	}

	/** Read from the event, since every device refetching at once would crowd the alert's first moment. */
	function markRun({ id: alertId, drillId, incidentId, startedAt }: Alert): void {
		const drill = store.getState().drills?.find(({ id }) => id === drillId)
		if (drill) put(drill.id, { ...drill, alertId, incidentId, startedAt })
	}

	if (user.schoolId) {
		connection.onCatchUp(() => void refresh())
		live.onEvent((event) => {
			if (event.name === "drill:changed" || event.name === "live:stale") void refresh()
			if (event.name === "alert:started") markRun(event.alert)
		})
	}
	return { ...store, refresh, put }
}
