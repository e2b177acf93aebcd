import NetInfo from "@react-native-community/netinfo"
import { AppState } from "react-native"
import type { Unsubscribe } from "../device"

// Left to itself, NetInfo polls a third party to see whether the internet answers.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function onPhoneForeground(listener: () => void): Unsubscribe {
	const appState = AppState.addEventListener("change", (state) => {
		if (state === "active") listener()
	})
	let wasConnected: boolean | null = null
	const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
		if (isConnected && wasConnected === false) listener()
		wasConnected = isConnected
	})
	return () => {
		appState.remove()
		stopWatchingNetwork()
	}
}
