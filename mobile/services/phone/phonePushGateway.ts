import { channelFor, type Notice, noticeSchema } from "@musterbell/core/model/notice"
import type { Notification, NotificationPermissionsStatus } from "expo-notifications"
import { localPushToken } from "../localPushToken"
import type { PushGateway, PushHandler, PushPermission } from "../pushGateway"
import { createChannels, type NotificationLibrary } from "./notificationChannels"

// iOS rounds a date down to the second and refuses one that has passed. Android drops it without a word.
const NEAREST_DATE_MS = 1500

export function phonePushGateway(loading: Promise<NotificationLibrary>): PushGateway {
	const ready = loading.then(async (library) => {
		await createChannels(library)
		return library
	})

	return {
		async register({ hasRelay }) {
			if (!hasRelay) return localPushToken()
			// It fails in a build that has no push credentials.
			return (await ready).getDevicePushTokenAsync().then(({ type, data }) => `${type}:${data}`, localPushToken)
		},

		onReceive(handler) {
			const listening = loading.then((library) => listen(library, handler))
			return () => void listening.then((stop) => stop())
		},

		async schedule(at, notice) {
			const library = await ready
			const isLater = at.getTime() - Date.now() > NEAREST_DATE_MS
			// A closed app cannot call this off when a Lockdown starts, so it must not sound beside someone hiding.
			const tone = isLater ? null : notice.tone
			const channelId = channelFor(tone)
			await library.scheduleNotificationAsync({
				identifier: notice.key,
				content: {
					title: notice.title,
					body: notice.body,
					data: notice,
					sound: tone ? `${tone}.wav` : false,
					// The highest level at which a local notification keeps a sound of its own.
					interruptionLevel: "timeSensitive",
				},
				trigger: isLater ? { type: library.SchedulableTriggerInputTypes.DATE, date: at, channelId } : { channelId },
			})
		},

		cancel: async (key) => (await ready).cancelScheduledNotificationAsync(key),

		async scheduledKeys() {
			const requests = await (await ready).getAllScheduledNotificationsAsync()
			return requests.map((request) => request.identifier)
		},

		async soundedKeys() {
			const shown = await (await loading).getPresentedNotificationsAsync()
			return shown.flatMap((notification) => noticeIn(notification)?.key ?? [])
		},

		permission: async () => toPermission(await (await ready).getPermissionsAsync()),

		async requestPermission() {
			// iOS asks only once, so everything goes into one request.
			const ios = { allowAlert: true, allowSound: true, allowBadge: true, allowCriticalAlerts: true }
			return toPermission(await (await ready).requestPermissionsAsync({ ios }))
		},
	}
}

function listen(library: NotificationLibrary, handler: PushHandler): () => void {
	function pass(notification: Notification, tapped: boolean): void {
		if (tapped) library.clearLastNotificationResponse()
		const notice = noticeIn(notification)
		if (notice) handler(notice, { tapped })
	}

	// An open app sounds, and draws its own banner. Nor may the system list the push: that would pass for having sounded.
	library.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: false,
			shouldShowList: false,
			shouldPlaySound: false,
			shouldSetBadge: false,
		}),
	})
	const received = library.addNotificationReceivedListener((notification) => pass(notification, false))
	const tapped = library.addNotificationResponseReceivedListener(({ notification }) => pass(notification, true))
	const launchedBy = library.getLastNotificationResponse()
	if (launchedBy) pass(launchedBy.notification, true)

	return () => {
		received.remove()
		tapped.remove()
	}
}

function noticeIn(notification: Notification): Notice | undefined {
	return noticeSchema.safeParse(notification.request.content.data).data
}

function toPermission({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
	if (granted) return "granted"
	return canAskAgain ? "undecided" : "denied"
}
