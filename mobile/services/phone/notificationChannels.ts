import { channelFor, type Tone } from "@musterbell/core/model/notice"
import type * as ExpoNotifications from "expo-notifications"
import { Platform } from "react-native"

export type NotificationLibrary = typeof ExpoNotifications

/** Android takes a notification's sound from its channel, and asks for no permission until one exists. */
export async function createChannels(library: NotificationLibrary): Promise<void> {
	if (Platform.OS !== "android") return
	const create = (
		tone: Tone | null,
		name: string,
		settings?: Partial<ExpoNotifications.NotificationChannelInput>,
	): Promise<unknown> =>
		library.setNotificationChannelAsync(channelFor(tone), {
			name,
			importance: library.AndroidImportance.MAX,
			sound: tone && `${tone}.wav`,
			enableVibrate: tone !== null,
			...settings,
		})
	// Played at the volume of the alarm clock, which people leave up.
	const asAlarm = { bypassDnd: true, audioAttributes: { usage: library.AndroidAudioUsage.ALARM } }

	await Promise.all([
		create("lockdown", "Lockdown", asAlarm),
		create("alarm", "Other alerts", asAlarm),
		create("chime", "Calls for help and reminders"),
		create(null, "Silent notices"),
	])
}
