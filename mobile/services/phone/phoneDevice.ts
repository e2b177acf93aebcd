import AsyncStorage from "@react-native-async-storage/async-storage"
import type { Device } from "../device"
import { systemSpeech } from "../speech"
import { PhoneDateField } from "./PhoneDateField"
import { phoneFiles } from "./phoneFiles"
import { onPhoneForeground } from "./phoneForeground"
import { phoneHaptic } from "./phoneHaptic"
import { onPhoneLink } from "./phoneLinks"
import { phonePushGateway } from "./phonePushGateway"
import { phoneSounds } from "./phoneSounds"
import { phoneTokenStore } from "./phoneTokenStore"

export function phoneDevice(): Device {
	return {
		kind: "phone",
		tokens: phoneTokenStore(),
		storage: AsyncStorage,
		sounds: phoneSounds(),
		speech: systemSpeech(),
		// Loaded only here, because merely importing it logs a warning in a browser.
		push: phonePushGateway(import("expo-notifications")),
		files: phoneFiles(),
		DateField: PhoneDateField,
		isHandheld: () => true,
		haptic: phoneHaptic,
		onForeground: onPhoneForeground,
		onLink: onPhoneLink,
	}
}
