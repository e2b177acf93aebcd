import { useEffect, useEffectEvent, useRef, type RefObject } from "react"
import { Platform, type View } from "react-native"
import type { Move } from "../helpers/viewport"

/** Zooms about the pointer when the wheel turns over the view that is given this ref. */
export function useWheelZoom(move: (move: Move) => void): RefObject<View | null> {
	const view = useRef<View>(null)

	const handleWheel = useEffectEvent((event: WheelEvent, element: HTMLElement) => {
		event.preventDefault()
		const { left, top } = element.getBoundingClientRect()
		// A pinch on a trackpad arrives as small turns of the wheel with Ctrl held.
		const factor = Math.exp(-event.deltaY * (event.ctrlKey ? 0.01 : 0.002))
		move({ from: { x: event.clientX - left, y: event.clientY - top }, factor })
	})

	useEffect(() => {
		const element: unknown = view.current
		if (Platform.OS !== "web" || !(element instanceof HTMLElement)) return
		// React's own onWheel is passive, so the page would scroll as well.
		const listener = (event: WheelEvent): void => handleWheel(event, element)
		element.addEventListener("wheel", listener, { passive: false })
		return () => element.removeEventListener("wheel", listener)
	}, [])

	return view
}
