import { addEventListener, getInitialURL } from "expo-linking"
import type { Unsubscribe } from "../device"

export function onPhoneLink(listener: (url: string) => void): Unsubscribe {
	void getInitialURL().then((url) => url && listener(url))
	const subscription = addEventListener("url", ({ url }) => listener(url))
	return () => subscription.remove()
}
