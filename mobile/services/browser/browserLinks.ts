import type { Unsubscribe } from "../device"

export function onBrowserLink(listener: (url: string) => void): Unsubscribe {
	function takeLink(): void {
		const { href, hash, pathname } = window.location
		if (!hash) return
		// A sign-in token must not stay in the address bar or the history of a shared computer.
		window.history.replaceState(null, "", pathname)
		listener(href)
	}

	takeLink()
	window.addEventListener("hashchange", takeLink)
	return () => window.removeEventListener("hashchange", takeLink)
}
