import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import Ionicons from "@expo/vector-icons/Ionicons"
import { useFonts } from "expo-font"
import { StatusBar } from "expo-status-bar"
import type { ComponentType, ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { ServicesContext } from "./contexts/ServicesContext"
import { TextScaleProvider } from "./contexts/TextScale"
import { newId } from "./lib/newId"
import { Entrance } from "./navigation/Entrance"
import type { Device } from "./services/device"
import type { Realtime } from "./services/realtime"
import { createSession } from "./stores/session"
import { followSession } from "./stores/signedIn"

interface AppParts {
	serverUrl: string
	realtime: Realtime
	device: Device
}

/** The stores start here, outside React, so that nothing a screen does can keep an alert from sounding. */
export function createApp({ serverUrl, realtime, device }: AppParts): ComponentType {
	const { tokens, storage } = device
	const session = createSession({ serverUrl, tokens, storage })
	const signedIn = followSession({ session, realtime, storage, newId }, device)
	const services = { device, session }
	void session.restore()

	return function App(): ReactElement {
		const [fontsLoaded, fontsFailed] = useFonts({ Nunito_400Regular, Nunito_700Bold, ...Ionicons.font })

		return (
			<GestureHandlerRootView>
				<SafeAreaProvider>
					<StatusBar style="dark" />
					<TextScaleProvider>
						<ServicesContext value={services}>
							{(fontsLoaded || !!fontsFailed) && <Entrance signedIn={signedIn} />}
						</ServicesContext>
					</TextScaleProvider>
				</SafeAreaProvider>
			</GestureHandlerRootView>
		)
	}
}
