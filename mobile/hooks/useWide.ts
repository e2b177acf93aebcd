import { useWindowDimensions } from "react-native"
import { theme } from "../helpers/theme"

/** True at a desk, where there is room for a side rail and two columns. */
export function useWide(): boolean {
	return useWindowDimensions().width >= theme.wideFrom
}
