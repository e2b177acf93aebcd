import { useWindowDimensions } from "react-native"

/** On a short screen, or with large text, whatever is pinned leaves too little room for what scrolls. */
export function useCramped(): boolean {
	const { height, fontScale } = useWindowDimensions()
	return height / fontScale < 600
}
