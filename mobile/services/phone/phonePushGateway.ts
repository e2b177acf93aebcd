import type * as ExpoNotifications from "expo-notifications"
import { localPushToken, type PushGateway, type PushPayload, type PushPermission } from "../pushGateway"

export function phonePushGateway(library: Promise<typeof ExpoNotifications>): PushGateway {
	return {
		async register({ hasRelay }) {
			if (!hasRelay) return localPushToken()
			const { type, data } = await (await library).getDevicePushTokenAsync()
			return `${type}:${data}`
		},

		onReceive(handler) {
			const pass = (notification: ExpoNotifications.Notification, tapped: boolean): void =>
				handler(notification.request.content.data as unknown as PushPayload, { tapped })
			const subscriptions = library.then((notifications) => [
				notifications.addNotificationReceivedListener((notification) => pass(notification, false)),
				notifications.addNotificationResponseReceivedListener(({ notification }) => pass(notification, true)),
			])
			return () => void subscriptions.then((all) => all.forEach((subscription) => subscription.remove()))
		},

		async schedule(at, payload) {
			const notifications = await library
			await notifications.scheduleNotificationAsync({
				identifier: payload.id,
				content: { title: payload.title, body: payload.body, data: { ...payload } },
				trigger: { type: notifications.SchedulableTriggerInputTypes.DATE, date: at },
			})
		},

		cancel: async (id) => (await library).cancelScheduledNotificationAsync(id),

		async scheduledIds() {
			const requests = await (await library).getAllScheduledNotificationsAsync()
			return requests.map((request) => request.identifier)
		},

		permission: async () => toPermission(await (await library).getPermissionsAsync()),

		async requestPermission() {
			const ios = { allowAlert: true, allowSound: true, allowBadge: true, allowCriticalAlerts: true }
			return toPermission(await (await library).requestPermissionsAsync({ ios }))
		},
	}
}

function toPermission({ granted, status }: ExpoNotifications.NotificationPermissionsStatus): PushPermission {
	if (granted) return "granted"
	return status === "undetermined" ? "undecided" : "denied"
}
