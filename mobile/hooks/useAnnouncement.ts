import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** Tells a phone's screen reader. A browser's hears the same from `role="alert"`. */
export function useAnnouncement(text: string | null | undefined): void {
	useEffect(() => {
		if (text) AccessibilityInfo.announceForAccessibility(text)
	}, [text])
}
