import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { tabOpenedBy } from "./navigationRef"

/** While a screen holds unsaved work, `openTab` does not close it: a second set of tabs opens over it, just as soon. */
export function useKeptUnderTabs(unsaved: boolean): void {
	const navigation = useNavigation()

	useEffect(() => {
		if (!unsaved) return
		return navigation.addListener("beforeRemove", (event) => {
			const screen = tabOpenedBy(event.data.action)
			if (!screen) return
			event.preventDefault()
			navigation.navigate("Tabs", { screen })
		})
	}, [navigation, unsaved])
}
