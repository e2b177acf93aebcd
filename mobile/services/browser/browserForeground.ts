import type { Unsubscribe } from "../device"

export function onBrowserForeground(listener: () => void): Unsubscribe {
	const listening = new AbortController()
	const { signal } = listening
	document.addEventListener("visibilitychange", () => !document.hidden && listener(), { signal })
	window.addEventListener("online", () => listener(), { signal })
	return () => listening.abort()
}
