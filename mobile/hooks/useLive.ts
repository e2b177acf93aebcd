import { emptyLiveState, type LiveState } from "@musterbell/core/live/liveState"
import { use } from "react"
import { useStore } from "zustand"
import { SchoolContext } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"

export function useLive(): LiveState
/** `select` must answer with a part of the state or a plain value, never with a new object. */
export function useLive<Part>(select: (live: LiveState) => Part): Part
export function useLive(select = (live: LiveState): unknown => live): unknown {
	const schoolId = use(SchoolContext)
	return useStore(useStores().live, ({ schools }) => select((schoolId && schools[schoolId]) || emptyLiveState))
}
