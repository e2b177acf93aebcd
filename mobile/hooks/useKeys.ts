import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { Platform } from "react-native"
import { useAnySheetOpen } from "../components/ui/OpenSheets"

/** Hears a browser's keys wherever the focus is, while this screen is in front. `onKey` answers whether it used one. */
export function useKeys(onKey: (key: string, shift: boolean) => boolean): void {
	const onScreen = useIsFocused()
	const covered = useAnySheetOpen()

	const handleKey = useEffectEvent((event: KeyboardEvent) => {
		if (event.defaultPrevented || event.altKey || event.ctrlKey || event.metaKey) return
		if (onKey(event.key, event.shiftKey)) event.preventDefault()
	})

	useEffect(() => {
		if (Platform.OS !== "web" || !onScreen || covered) return
		const listener = (event: KeyboardEvent): void => handleKey(event)
		window.addEventListener("keydown", listener)
		return () => window.removeEventListener("keydown", listener)
	}, [onScreen, covered])
}
