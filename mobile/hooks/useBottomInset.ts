import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { use } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useWide } from "./useWide"

/** The room to leave for the home bar. None above a tab bar, which leaves it already. */
export function useBottomInset(): number {
	const { bottom } = useSafeAreaInsets()
	const wide = useWide()
	return use(BottomTabBarHeightContext) !== undefined && !wide ? 0 : bottom
}
