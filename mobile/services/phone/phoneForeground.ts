import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"
import { AppState } from "react-native"
import type { Unsubscribe } from "../device"

// Left to itself, NetInfo polls a third party to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function onPhoneForeground(listener: () => void): Unsubscribe {
	const appState = AppState.addEventListener("change", (state) => {
		if (state === "active") listener()
	})
	let before: NetInfoState | undefined
	const stopWatchingNetwork = NetInfo.addEventListener((now) => {
		// A step from wifi to mobile data kills the socket too, with no gap between the two.
		if (before && now.isConnected && (!before.isConnected || before.type !== now.type)) listener()
		before = now
	})
	return () => {
		appState.remove()
		stopWatchingNetwork()
	}
}
