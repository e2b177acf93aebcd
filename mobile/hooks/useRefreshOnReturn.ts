import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"

/** Tabs and the screens under the top one stay mounted, so SWR does not know when they are shown again. */
export function useRefreshOnReturn(refresh: () => unknown): void {
	const navigation = useNavigation()
	useEffect(() => navigation.addListener("focus", () => void refresh()), [navigation, refresh])
}
