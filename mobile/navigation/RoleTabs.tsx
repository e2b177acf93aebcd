import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { useUser } from "../hooks/useUser"
import { useWide } from "../hooks/useWide"
import { screenLayout } from "./screenLayout"
import { TabBar } from "./TabBar"
import { tabsByRole } from "./tabs"

const Tab = createBottomTabNavigator()

export function RoleTabs(): ReactElement {
	const { role } = useUser()
	const wide = useWide()

	return (
		<Tab.Navigator
			tabBar={(props) => <TabBar {...props} />}
			screenLayout={screenLayout}
			screenOptions={{ headerShown: false, tabBarPosition: wide ? "left" : "bottom" }}
		>
			{Object.entries(tabsByRole[role]).map(([name, component]) => (
				<Tab.Screen key={name} name={name} component={component} />
			))}
		</Tab.Navigator>
	)
}
