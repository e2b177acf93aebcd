import type { DistrictSchool } from "@musterbell/core/contract/district"
import debounce from "lodash.debounce"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Connected } from "./base"
import type { Live } from "./live"

interface DistrictState {
	/** Null until loaded, and always for someone who belongs to one school. */
	schools: DistrictSchool[] | null
	failed: boolean
}

export interface District extends StoreApi<DistrictState> {
	refresh(): Promise<void>
}

/** One call tells which schools are in alert, and only those are then followed in full. */
export function startDistrict({ user, connection, refetch, onStop }: Connected, live: Live): District {
	const store = createStore<DistrictState>(() => ({ schools: null, failed: false }))

	async function refresh(): Promise<void> {
		const answered = await refetch<DistrictSchool[]>("/district", (schools) => {
			store.setState({ schools, failed: false })
			for (const { id, alert } of schools) {
				if (alert || live.getState().schools[id]?.alert) void live.refresh(id)
			}
		})
		if (!answered) store.setState({ failed: true })
	}

	if (user.role === "districtAdmin") {
		// Such news comes from every school at once.
		const refreshSoon = debounce(refresh, 200, { maxWait: 1000 })
		connection.onCatchUp(refresh)
		connection.onEvent(({ name }) => (name === "live:stale" || name === "alert:ended") && refreshSoon())
		onStop(refreshSoon.cancel)
	}
	return { ...store, refresh }
}
