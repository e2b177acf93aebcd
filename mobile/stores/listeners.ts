import type { Unsubscribe } from "../services/device"

export type Listen<News = void> = (listener: (news: News) => void) => Unsubscribe

/** For events. A store tells only of changes, so it cannot report the same thing happening twice. */
export function createListeners<News = void>(): { listen: Listen<News>; tell: (news: News) => void } {
	const listeners = new Set<(news: News) => void>()
	return {
		listen(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		tell: (news) => listeners.forEach((listener) => listener(news)),
	}
}
