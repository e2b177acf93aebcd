import { createApp } from "@musterbell/mobile/App"
import type { Device } from "@musterbell/mobile/services/device"
import { PhoneDateField } from "@musterbell/mobile/services/phone/PhoneDateField"
import { phoneFiles } from "@musterbell/mobile/services/phone/phoneFiles"
import { localPushToken } from "@musterbell/mobile/services/localPushToken"
import { createSocket, socketRealtime } from "@musterbell/mobile/services/socketRealtime"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { createStore } from "zustand/vanilla"
import { deviceMemory } from "../mobile/deviceMemory"
import { see, tap } from "./steps"

const nothing = async () => {}
const none = async () => []
const neverFires = () => () => {}
const granted = async () => "granted" as const

/** The whole app on React Native's own components, signed in through its form. */
export async function openPhone(serverUrl: string, { email, password }) {
	const spoken: string[] = []
	const device: Device = {
		...deviceMemory(),
		kind: "phone",
		sounds: {
			play: nothing,
			release: nothing,
			canPlayNow: () => true,
			blocked: createStore(() => false),
			unblock() {},
		},
		speech: { say: async (words) => void spoken.push(words) },
		push: {
			register: async () => localPushToken(),
			onReceive: neverFires,
			schedule: nothing,
			cancel: nothing,
			scheduledKeys: none,
			soundedKeys: none,
			permission: granted,
			requestPermission: granted,
		},
		files: phoneFiles(),
		DateField: PhoneDateField,
		isHandheld: () => true,
		haptic() {},
		onForeground: neverFires,
		onLink: neverFires,
	}
	const App = createApp({ serverUrl, realtime: socketRealtime(createSocket(serverUrl)), device })
	render(<App />)

	fireEvent.changeText(await screen.findByLabelText("School e-mail"), email)
	fireEvent.changeText(screen.getByLabelText("Password"), password)
	await tap("Sign in")
	await see("Live")
	return { spoken }
}
