import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement } from "react"
import { useReducedMotion } from "react-native-reanimated"
import { alertScreens } from "./alertScreens"
import { countingScreens } from "./countingScreens"
import { drillScreens } from "./drillScreens"
import { importScreens } from "./importScreens"
import { officeScreens } from "./officeScreens"
import { reportScreens } from "./reportScreens"
import { RoleTabs } from "./RoleTabs"
import { screenLayout } from "./screenLayout"
import { settingsScreens } from "./settingsScreens"
import { setupScreens } from "./setupScreens"
import { useJumpToAlert } from "./useJumpToAlert"

const Stack = createNativeStackNavigator()

const screens = {
	Tabs: RoleTabs,
	...alertScreens,
	...countingScreens,
	...drillScreens,
	...importScreens,
	...officeScreens,
	...reportScreens,
	...settingsScreens,
	...setupScreens,
}

export function RootStack(): ReactElement {
	const animation = useReducedMotion() ? "none" : "default"
	useJumpToAlert()

	return (
		<Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false, animation }}>
			{Object.entries(screens).map(([name, component]) => (
				<Stack.Screen key={name} name={name} component={component as ComponentType} />
			))}
		</Stack.Navigator>
	)
}
