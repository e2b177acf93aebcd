import { useIsFocused } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { StyleSheet, View } from "react-native"
import { BrokenScreen } from "../components/BrokenScreen"
import { WithNotices } from "../components/notices/WithNotices"
import { useLive } from "../hooks/useLive"

/** Every screen shows the notices, even one that has thrown. Neither takes another screen with it. */
export function screenLayout({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
	const screen = <Guarded>{children}</Guarded>
	if (route.name === "Tabs") return screen
	return (
		<InertWhenBehind>
			<Guarded>
				<WithNotices>{screen}</WithNotices>
			</Guarded>
		</InertWhenBehind>
	)
}

/** A screen that broke before an alert began gets another try, since the alert may need it. */
function Guarded({ children }: { children: ReactElement }): ReactElement {
	const alertId = useLive((live) => live.alert?.id)
	return (
		<ErrorBoundary FallbackComponent={BrokenScreen} resetKeys={[alertId]}>
			{children}
		</ErrorBoundary>
	)
}

/** A browser keeps the other tabs drawn behind this one, where the keyboard would still reach their controls. */
function InertWhenBehind({ children }: { children: ReactElement }): ReactElement {
	const inBrowser: object = { inert: !useIsFocused() }
	return (
		<View style={styles.fill} {...inBrowser}>
			{children}
		</View>
	)
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
