import { useSyncExternalStore } from "react"
import { Keyboard, useWindowDimensions } from "react-native"
import type { Size } from "../helpers/viewport"

const SQUEEZED_BELOW = 440

function onKeyboard(changed: () => void): () => void {
	const listeners = [Keyboard.addListener("keyboardDidShow", changed), Keyboard.addListener("keyboardDidHide", changed)]
	return () => listeners.forEach((listener) => listener.remove())
}

/** A browser reports no keyboard: its window shrinks instead. */
function keyboardHeight(): number {
	return (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0
}

/** The part of the window that the keyboard leaves. */
export function useSpace(): Size {
	const { width, height } = useWindowDimensions()
	return { width, height: height - useSyncExternalStore(onKeyboard, keyboardHeight) }
}

/** True when only a few rows fit, as on a small phone with its keyboard up. */
export function useSqueezed(): boolean {
	return useSpace().height < SQUEEZED_BELOW
}
