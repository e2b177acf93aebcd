import type { LiveState } from "@musterbell/core/live/liveState"
import type { Directory } from "@musterbell/core/model/directory"
import { useIsFocused } from "@react-navigation/native"
import debounce from "lodash.debounce"
import { useCallback, useSyncExternalStore } from "react"
import { useSchoolId } from "../contexts/SchoolContext"
import { useStores } from "../contexts/StoresContext"
import { useDirectory } from "./useDirectory"

/** Everything that the office's screens draw. */
export type Watch = { live: LiveState; directory: Directory }

/** The first event is drawn at once, and a flood of them this often, which leaves time to answer taps. */
const redrawMs = 100

/** Null until a snapshot has come, because a part of the state would read as "all is well". */
export function useWatch(): Watch | null {
	const store = useStores().live
	const schoolId = useSchoolId()
	const directory = useDirectory()
	const onScreen = useIsFocused()

	const subscribe = useCallback(
		(redraw: () => void) => {
			const paced = debounce(redraw, redrawMs, { leading: true, maxWait: redrawMs })
			const unsubscribe = store.subscribe(() => onScreen && paced())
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
