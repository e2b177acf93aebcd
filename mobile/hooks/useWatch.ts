import type { LiveState } from "@musterbell/core/live/liveState"
import type { Directory } from "@musterbell/core/model/directory"
import { useIsFocused } from "@react-navigation/native"
import { useCallback, useSyncExternalStore } from "react"
import { useSchoolId } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"
import { pace } from "../helpers/pace"
import { useDirectory } from "./useDirectory"

/** Everything that the office's screens draw. */
export type Watch = { live: LiveState; directory: Directory }

/** Null until a snapshot has come, because a part of the state would read as "all is well". */
export function useWatch(): Watch | null {
	const store = useStores().live
	const schoolId = useSchoolId()
	const directory = useDirectory()
	const onScreen = useIsFocused()

	const subscribe = useCallback(
		(redraw: () => void) => {
			const paced = pace(redraw)
			const unsubscribe = store.subscribe(() => onScreen && paced.ask())
			return () => {
				unsubscribe()
				paced.cancel()
			}
		},
		[store, onScreen],
	)
	const live = useSyncExternalStore(subscribe, () => {
		const { schools, whole } = store.getState()
		return whole[schoolId] ? schools[schoolId] : undefined
	})

	return live && directory ? { live, directory } : null
}
