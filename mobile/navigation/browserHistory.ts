import type { LinkingOptions } from "@react-navigation/native"
import type { StackParams } from "../types/navigation"

/**
 * A browser's Back button steps back through the screens. They all share one address, which leads to the Alert tab,
 * so no reload, bookmark or sign-in can open a screen with yesterday's parameters.
 */
export const linking: LinkingOptions<StackParams> = {
	prefixes: [],
	getInitialURL: () => null,
	getPathFromState: () => "/",
	getStateFromPath: () => ({ routes: [{ name: "Tabs" }] }),
}

type Opened = { route: { key: string; name: string }; navigation: { goBack: () => void } }

const closedSends = new Set<string>()

/** Forward would reopen Send alert as it was, about an alert that may have changed since. */
export function keepSendsClosed({ route, navigation }: Opened): { beforeRemove?: () => void; focus?: () => void } {
	if (route.name !== "SendAlert") return {}
	return {
		beforeRemove: () => closedSends.add(route.key),
		focus: () => closedSends.has(route.key) && navigation.goBack(),
	}
}
