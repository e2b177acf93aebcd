import { useTextScale } from "../contexts/TextScale"
import { useSpace } from "./useSpace"

/** On a short screen, or with large text, whatever is pinned leaves too little room for what scrolls. */
export function useCramped(): boolean {
	return useSpace().height / useTextScale() < 600
}
