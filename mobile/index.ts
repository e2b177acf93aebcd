import { registerRootComponent } from "expo"
import { Platform } from "react-native"
import { createApp } from "./App"
import { browserDevice } from "./services/browser/browserDevice"
import { phoneDevice } from "./services/phone/phoneDevice"
import { createSocket, socketRealtime } from "./services/socketRealtime"

const inBrowser = Platform.OS === "web"
const serverUrl = inBrowser ? window.location.origin : process.env.EXPO_PUBLIC_API_URL
if (!serverUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then build the app again.")

registerRootComponent(
	createApp({
		serverUrl,
		realtime: socketRealtime(createSocket(serverUrl)),
		device: inBrowser ? browserDevice() : phoneDevice(),
	}),
)
