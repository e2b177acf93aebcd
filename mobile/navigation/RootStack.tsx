import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement } from "react"
import { useReducedMotion } from "react-native-reanimated"
import { useAlertAnnouncement } from "../hooks/useAlertAnnouncement"
import { keepSendsClosed } from "./browserHistory"
import { screenLayout } from "./screenLayout"
import { stackScreens } from "./stackScreens"
import { useJumpToAlert } from "./useJumpToAlert"

const Stack = createNativeStackNavigator()

export function RootStack(): ReactElement {
	const animation = useReducedMotion() ? "none" : "default"
	useJumpToAlert()
	useAlertAnnouncement()

	return (
		<Stack.Navigator
			screenLayout={screenLayout}
			screenListeners={keepSendsClosed}
			// Tabs that cover unsaved work must not be swiped away in the middle of an alert.
			screenOptions={({ route }) => ({ headerShown: false, animation, gestureEnabled: route.name !== "Tabs" })}
		>
			{Object.entries(stackScreens).map(([name, component]) => (
				<Stack.Screen key={name} name={name} component={component as ComponentType} />
			))}
		</Stack.Navigator>
	)
}
