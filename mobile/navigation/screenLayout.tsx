import type { ReactElement } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { BrokenScreen } from "../components/BrokenScreen"
import { WithNotices } from "../components/notices/WithNotices"
import { openTab } from "./navigationRef"

/** Every screen shows the notices, and one that throws takes no other with it. */
export function screenLayout({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
	return (
		<ErrorBoundary FallbackComponent={BrokenScreen} onReset={() => openTab("Alert")}>
			{route.name === "Tabs" ? children : <WithNotices>{children}</WithNotices>}
		</ErrorBoundary>
	)
}
