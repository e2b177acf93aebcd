import { useWindowDimensions } from "react-native"
import { useTextScale } from "../contexts/TextScale"

/** On a short screen, or with large text, whatever is pinned leaves too little room for what scrolls. */
export function useCramped(): boolean {
	return useWindowDimensions().height / useTextScale() < 600
}
