import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { Platform, View } from "react-native"

/** Hands a browser's focus to the button inside, which has taken the place of the one that was pressed. */
export function TakesFocus({ children }: { children: ReactNode }): ReactElement {
	const view = useRef<View>(null)

	useEffect(() => {
		const element: unknown = view.current
		if (Platform.OS === "web" && element instanceof HTMLElement) element.querySelector("button")?.focus()
	}, [])

	return <View ref={view}>{children}</View>
}
