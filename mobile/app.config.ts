import type { ExpoConfig } from "expo/config"

const BRAND = "#27357E"
const CANVAS = "#ECF2FF"

/** `assets` is the path to mobile/assets from the Expo project that uses this config. */
export function appConfig(assets: string): ExpoConfig {
	const appId = process.env.MUSTERBELL_APP_ID ?? "org.musterbell.app"
	// Signing fails with this entitlement until Apple has approved it for the district's account.
	const criticalAlerts = process.env.MUSTERBELL_CRITICAL_ALERTS === "true"

	return {
		name: "Musterbell",
		slug: "musterbell",
		description: "Everyone warned. Everyone counted.",
		version: "1.0.0",
		scheme: "musterbell",
		icon: `${assets}/images/icon.png`,
		ios: {
			bundleIdentifier: appId,
			supportsTablet: true,
			entitlements: {
				"com.apple.developer.usernotifications.time-sensitive": true,
				...(criticalAlerts && { "com.apple.developer.usernotifications.critical-alerts": true }),
			},
		},
		android: {
			package: appId,
			// The roster is kept on the phone for offline use, and must not be copied off it.
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: `${assets}/images/adaptive-icon.png`,
				monochromeImage: `${assets}/images/adaptive-icon.png`,
				backgroundColor: BRAND,
			},
			permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
			blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
		},
		web: { output: "single", favicon: `${assets}/images/favicon.png`, themeColor: BRAND, lang: "en" },
		plugins: [
			["expo-audio", { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
			[
				"expo-image-picker",
				{
					photosPermission: "Musterbell uses the picture that you choose as a floor plan.",
					microphonePermission: false,
					cameraPermission: false,
				},
			],
			[
				"expo-notifications",
				{
					icon: `${assets}/images/notification-icon.png`,
					color: BRAND,
					sounds: ["alarm", "lockdown", "chime"].map((name) => `${assets}/sounds/${name}.wav`),
				},
			],
			["expo-secure-store", { faceIDPermission: false }],
			["expo-splash-screen", { image: `${assets}/images/logo.png`, imageWidth: 112, backgroundColor: CANVAS }],
		],
	}
}

export default appConfig("./assets")
