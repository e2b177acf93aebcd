import { type RefObject, useEffect, useRef } from "react"
import { Platform, type View } from "react-native"

/** A browser takes the focus from a control that is disabled while busy. This gives it back afterwards. */
export function useFocusAfter(busy: boolean): RefObject<View | null> {
	const control = useRef<View>(null)

	useEffect(() => {
		if (!busy || Platform.OS !== "web") return
		const { current } = control
		return () => {
			if (document.activeElement === document.body) current?.focus()
		}
	}, [busy])

	return control
}
