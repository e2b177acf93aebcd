/** The environment for Expo's command. Without it, Expo tries downloads and announces itself on the network. */
export const quietExpo: NodeJS.ProcessEnv = {
	...process.env,
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_UNSTABLE_HEADLESS: "1",
}
