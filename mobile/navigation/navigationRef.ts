import { createNavigationContainerRef, type NavigationAction, StackActions } from "@react-navigation/native"
import type { StackParams, TabName } from "../types/navigation"

export const navigationRef = createNavigationContainerRef<StackParams>()

/** Closes every screen above the tabs, and shows this one. */
export function openTab(screen: TabName): void {
	if (navigationRef.isReady()) navigationRef.dispatch(StackActions.popTo("Tabs", { screen }))
}

/** The tab that this action shows, if it came from `openTab`. */
export function tabOpenedBy({ payload }: NavigationAction): TabName | undefined {
	return (payload as { params?: StackParams["Tabs"] } | undefined)?.params?.screen
}

/** True while a second set of tabs covers a screen that `useKeptUnderTabs` has kept. */
export function hasKeptScreen(): boolean {
	const routes = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || []
	return routes.findLastIndex(({ name }) => name === "Tabs") > 0
}

export function isOnSendScreen(): boolean {
	return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "SendAlert"
}
