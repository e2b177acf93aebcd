import AsyncStorage from "@react-native-async-storage/async-storage"
import type { Device } from "../device"
import { systemSpeech } from "../speech"
import { BrowserDateField } from "./BrowserDateField"
import { browserFiles } from "./browserFiles"
import { onBrowserForeground } from "./browserForeground"
import { onBrowserLink } from "./browserLinks"
import { browserPushGateway } from "./browserPushGateway"
import { browserSounds } from "./browserSounds"
import { browserTokenStore } from "./browserTokenStore"

export function browserDevice(): Device {
	return {
		kind: "browser",
		tokens: browserTokenStore(),
		storage: AsyncStorage,
		sounds: browserSounds(),
		speech: systemSpeech(),
		push: browserPushGateway(AsyncStorage),
		files: browserFiles(),
		DateField: BrowserDateField,
		isHandheld: () => matchMedia("(pointer: coarse), (max-width: 480px)").matches,
		haptic: () => {},
		onForeground: onBrowserForeground,
		onLink: onBrowserLink,
	}
}
