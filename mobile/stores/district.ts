import type { DistrictSchool } from "@musterbell/core/contract/district"
import { createStore, type StoreApi } from "zustand/vanilla"
import type { Connected } from "./base"
import type { Live } from "./live"

interface DistrictState {
	/** Null until loaded, and always for someone who belongs to one school. */
	schools: DistrictSchool[] | null
}

export interface District extends StoreApi<DistrictState> {
	refresh(): Promise<boolean>
}

/** One call tells which schools are in alert, and only those are then followed in full. */
export function startDistrict({ user, connection, refetch }: Connected, live: Live): District {
	const store = createStore<DistrictState>(() => ({ schools: null }))

	function refresh(): Promise<boolean> {
		return refetch<DistrictSchool[]>("/district", (schools) => {
			store.setState({ schools })
			for (const { id, alert } of schools) {
				if (alert || live.getState().schools[id]?.alert) void live.refresh(id)
			}
		})
	}

	if (user.role === "districtAdmin") connection.onCatchUp(() => void refresh())
	return { ...store, refresh }
}
