import { createApp } from "@musterbell/mobile/App"
import { browserDevice } from "@musterbell/mobile/services/browser/browserDevice"
import { phoneDevice } from "@musterbell/mobile/services/phone/phoneDevice"
import { createSocket, socketRealtime } from "@musterbell/mobile/services/socketRealtime"
import { registerRootComponent } from "expo"
import { Platform } from "react-native"
import { socketPushGateway } from "./standIns/socketPushGateway"

const inBrowser = Platform.OS === "web"
const serverUrl = inBrowser ? window.location.origin : process.env.EXPO_PUBLIC_API_URL
if (!serverUrl) throw new Error("Start the app with npm run dev, which tells it the server's address.")

const socket = createSocket(serverUrl)
const device = inBrowser ? browserDevice() : phoneDevice()

registerRootComponent(
	createApp({
		serverUrl,
		realtime: socketRealtime(socket),
		device: { ...device, push: socketPushGateway(socket, device.push) },
	}),
)
