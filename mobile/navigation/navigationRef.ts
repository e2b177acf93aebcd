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

export function isOnSendScreen(): boolean {
	return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "SendAlert"
}
